import { movedBy } from '@ride-hailing/domain/geo';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { DAKAR, newDriver, newRider, PARIS } from '../backend/test/people';
import { addCard, finish, started } from '../backend/test/rides';
import { expect, test } from './support/fixtures';
import { enrolDriver } from './support/operations';
import type { Phone } from './support/phone';
import { HANDSETS, handsetsFor, inspectorOf, like } from './support/screen-walk';

const SENEGALESE_NUMBER = '+221771234567';
const FRENCH_NUMBER = '+33612345678';
const RIDER_NAME = 'Marie-Antoinette Ndèye Fatoumata';
const LONG_DRIVER = {
  firstName: 'Mouhamadou Abdoulaye Cheikh Ibrahima',
  vehicle: { model: 'Mercedes-Benz Classe E 300 de Break', colour: 'Gris anthracite', plate: 'DK-4821-BCD' },
};
const NOTE = 'Portail bleu derrière la pharmacie, en face de la grande mosquée';
const MADRID = { lat: 40.4168, lng: -3.7038 };

async function findPlace(phone: Phone, name: string) {
  await phone.type(phone.words.booking.destination, name);
  await phone.page.getByRole('button', { name }).first().click();
}

for (const handset of handsetsFor('fr-360')) {
  test(`every screen of a cash ride in Dakar passes axe (${handset})`, async ({ service, openPhone }) => {
    const phone = await openPhone({ at: DAKAR, ...HANDSETS[handset] });
    const { booking, common, payments, referral, ride, summary, trips } = phone.words;
    const inspect = inspectorOf(phone, `cash-${handset}`);
    await phone.signUp(SENEGALESE_NUMBER, RIDER_NAME);
    const rider = await newRider(service, SENEGALESE_NUMBER);
    await inspect('home', 'Gare de Dakar');

    await phone.tap(booking.whereTo);
    await inspect('search', booking.search.suggested);
    await phone.tap(booking.search.setOnMap);
    await inspect('pin', booking.pin.move);
    await phone.tap(common.back);
    await phone.type(booking.destination, 'zzzzqq');
    await inspect('no-result', booking.search.noResult);
    await phone.type(booking.destination, 'aero');
    await inspect('results', /Blaise.Diagne/);

    const driver = await newDriver(service, { at: movedBy(DAKAR, 1500, 20), cityId: 'dakar' });
    await enrolDriver(service, { ...LONG_DRIVER, phone: driver.phone, cityId: 'dakar' });
    await phone.page
      .getByRole('button', { name: /Blaise.Diagne/ })
      .first()
      .click();
    await phone.tap(booking.pin.destination);
    await inspect('fares', like(booking.fares.promise));
    await phone.tap(like(booking.fares.promise));
    await inspect('price', booking.price.expected);
    await phone.tap(common.close);
    await phone.tap(booking.note.add);
    await phone.type(booking.note.title, NOTE);
    await inspect('note', booking.note.hint);
    await phone.tap(common.done);
    await phone.tap(like(booking.payment.change));
    await inspect('cash-only', payments.cashOnly);
    await phone.tap(common.back);
    await phone.tap(/^3 /, 'radio');
    await inspect('split', like(booking.payment.cashShare));

    await phone.tap(booking.fares.request);
    await inspect('searching', ride.searching.title);
    await service.advance(90_000);
    await inspect('no-driver', ride.over.noDriver);
    await driver.ping(movedBy(DAKAR, 1500, 20));
    await phone.tap(ride.over.retry);
    await phone.sees(ride.searching.title);
    const { ride: accepted } = await driver.answer('request:accept');
    await inspect('en-route', ride.status.ACCEPTED);
    await phone.tap(ride.cancel.button);
    await inspect('cancel', ride.cancel.question);
    await phone.tap(ride.cancel.keep);

    await service.advance(3 * MINUTE_MS);
    await driver.ping(DAKAR);
    await driver.post(`/rides/${accepted.id}/arrive`);
    await inspect('arrived', ride.status.ARRIVED);
    await driver.post(`/rides/${accepted.id}/start`);
    await inspect('on-trip', ride.status.IN_PROGRESS);
    await phone.tap(ride.share.start);
    await inspect('sharing', ride.share.stop);
    await phone.tap(ride.change.title);
    await inspect('change-destination', booking.search.suggested);
    await findPlace(phone, 'Grand Yoff');
    await phone.tap(booking.pin.destination);
    await inspect('new-price', like(ride.change.capLifts));
    await phone.tap(ride.change.confirm);
    await phone.sees(ride.change.done);

    const { cashDue } = await finish(service, driver, accepted, 4200);
    await inspect('summary', summary.cash.due);
    await driver.post(`/rides/${accepted.id}/cash`, { received: cashDue });
    await phone.tap(/^4 /, 'radio');
    await phone.type(summary.rating.comment, NOTE);
    await inspect('rating', like(summary.cash.decidedBy.DRIVER));
    await phone.tap(common.done);
    await inspect('home-again', summary.rating.thanks);

    await phone.tap(common.tabs.trips, 'tab');
    await inspect('trips', trips.status.COMPLETED);
    await phone.tap(like(trips.status.COMPLETED));
    await inspect('trip', summary.receipt.share);
    await phone.tap(summary.dispute.open);
    await inspect('dispute', summary.dispute.explanation);
    await phone.tap(common.close);
    await phone.tap(trips.detail.delete);
    await inspect('delete-trip', trips.detail.deleteQuestion);
    await phone.tap(common.delete);
    await phone.sees(trips.detail.deleted);
    expect((await rider.get('/rides')).items).toHaveLength(1);

    await phone.tap(common.tabs.account, 'tab');
    await phone.tap(like(referral.title));
    await inspect('referral', referral.rewardsEarned);
  });
}

for (const handset of handsetsFor('en-390')) {
  test(`every screen of a card ride in Paris passes axe (${handset})`, async ({
    service,
    openPhone,
    watchdog,
  }) => {
    watchdog.allow(/status of 4\d\d.*estimates/);
    const phone = await openPhone({ at: null, ...HANDSETS[handset] });
    const { booking, common, payments, ride, summary, trips } = phone.words;
    const inspect = inspectorOf(phone, `card-${handset}`);
    const rider = await newRider(service, FRENCH_NUMBER);
    await rider.send('PUT', '/account/places/WORK', { lat: 45.76, lng: 4.86, label: 'Part-Dieu' });
    await phone.signUp(FRENCH_NUMBER, 'Awa');
    await inspect('refused', booking.home.refused);
    await phone.page.context().grantPermissions(['geolocation']);
    await phone.moveTo(MADRID);
    await phone.tap(booking.home.turnOn);
    await inspect('outside', booking.area.outside);
    await phone.tap(common.tabs.trips, 'tab');
    await inspect('no-trips', trips.emptyTitle);
    await phone.moveTo(PARIS);

    await phone.tap(common.tabs.account, 'tab');
    await phone.tap(like(payments.title));
    await phone.tap(payments.addCard);
    await phone.tap(payments.form.save);
    await inspect('card-form', payments.form.numberInvalid);
    await phone.type(payments.form.number, '5555555555554444');
    await phone.type(payments.form.expiry, `12${(new Date().getFullYear() + 2) % 100}`);
    await phone.type(payments.form.cvc, '123');
    await phone.tap(payments.form.save);
    await phone.tap(/4444/, 'radio');
    await inspect('methods', payments.chooseFavorite);
    await phone.tap(common.back);

    await phone.tap(common.tabs.ride, 'tab');
    const driver = await newDriver(service, { at: movedBy(PARIS, 900, 250) });
    await phone.tap(/Part-Dieu/);
    await inspect('far-destination', booking.area.staysInside);
    await phone.tap(booking.area.changeDestination);
    await findPlace(phone, 'Gare du Nord');
    await phone.tap(booking.pin.destination);
    await phone.tap(/^2 /, 'radio');
    await inspect('fares', booking.payment.cardShare);
    await phone.tap(booking.fares.request);
    await phone.sees(ride.searching.title);
    await driver.answer('request:accept');
    await inspect('en-route', ride.status.ACCEPTED);
    await service.advance(130_000);
    // Any reply carries the server's time to the phone.
    await phone.tap(ride.share.start);
    await inspect('stale', ride.status.stale);
    await phone.tap(ride.cancel.button);
    await inspect('cancel-fee', like(ride.cancel.confirmFee));
    await phone.tap(like(ride.cancel.confirmFee));
    await inspect('cancelled', ride.over.cancelled);
    await phone.tap(common.close);

    const paymentMethodId = await addCard(rider, '4000 0000 0000 0341');
    const trip = await started(rider, driver, { paymentMethodId, splitCount: 2 });
    await inspect('on-trip', ride.status.IN_PROGRESS);
    await finish(service, driver, trip, 4000);
    await inspect('unpaid', summary.unpaid.cause.CARD);
    await phone.tap(summary.unpaid.toCash);
    await inspect('switched', like(summary.payment.carried));
    await phone.tap(common.done);
    await phone.tap(/^Gare du Nord/);
    await inspect('carried-debt', booking.payment.debt);
    await phone.setOffline(true);
    await inspect('offline', common.offline);
  });
}

import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { call, newDriver, newRider, PARIS } from '../../test/people';
import { northOf, started } from '../../test/rides';

const server = sharedServer();
const ODD = [null, '', -1, 1e308, true, [], {}, 'a\u0000b', '\ud800', '<b>😀</b>', 'x'.repeat(5000)];

test('odd values in any field of a ride step or an event are never a server error', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver);
  const fix = { ...PARIS, ts: server.clock.now() };
  const requests = [
    [rider, '/auth/otp/request', { countryCode: 'FR', phone: '0612345678' }],
    [rider, '/auth/otp/verify', { phone: '+33612345678', code: '123456' }],
    [rider, '/auth/refresh', { refreshToken: 'a.b' }],
    [rider, '/estimates', { pickup: PARIS, destination: northOf(PARIS, 900) }],
    [rider, '/rides', { quoteId: 'a.b', paymentMethodId: rider.id, splitCount: 1, pickupNote: '' }],
    [rider, '/payment-methods', { number: '1', expMonth: 1, expYear: 30, cvc: '123', cityId: 'paris' }],
    [rider, '/share-links', { rideId: id }],
    [rider, `/rides/${id}/destination`, { destination: northOf(PARIS, 900), quoteId: 'a.b' }],
    [driver, `/rides/${id}/start`, { fix }],
    [driver, `/rides/${id}/end`, { endedAt: 'soon', fixes: [fix] }],
    [rider, `/rides/${id}/cancel`, { reason: '', acceptFee: true }],
    [driver, `/rides/${id}/cash`, { received: 1 }],
    [rider, `/rides/${id}/pay`, { paymentMethodId: rider.id }],
    [rider, `/rides/${id}/dispute`, { note: 'Too much' }],
    [rider, `/rides/${id}/rating`, { stars: 5, comment: '' }],
  ] as const;

  for (const odd of ODD) {
    for (const [person, route, body] of requests) {
      for (const field of Object.keys(body)) {
        expect(
          (await person.post(route, { ...body, [field]: odd })).status,
          `${route} ${field}`,
        ).toBeLessThan(500);
      }
    }
    driver.socket.emit('driver:location', odd);
    for (const event of ['driver:online', 'request:accept', 'request:decline']) {
      expect(['INVALID_INPUT', 'OFFER_GONE']).toContain(
        (await driver.socket.emitWithAck(event, { offerId: odd })).code,
      );
    }
  }
  expect((await call(server, null, 'GET', '/share/%00')).body).toEqual({ ended: true });
  expect((await rider.get(`/rides/${id}`)).status).toBe('IN_PROGRESS');
});

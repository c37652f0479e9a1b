// What people do in one second. Every chance is drawn from the town's dice, in a fixed order.
import { movedBy } from '@ride-hailing/domain/geo';
import { expect } from 'vitest';
import type { Job } from './model';
import type { Town, TownCar } from './town';

const NEXT_STEPS: Record<string, [route: string, status: string]> = {
  ACCEPTED: ['arrive', 'ARRIVED'],
  ARRIVED: ['start', 'IN_PROGRESS'],
  IN_PROGRESS: ['end', 'COMPLETED'],
};

async function waitForWork(town: Town, car: TownCar) {
  if (town.dice.chance(car.online ? 0.003 : 0.03)) await town.setOnline(car, !car.online);
  else if (town.dice.chance(0.005)) expect((await car.phone.answer('request:accept')).ok).toBe(false);
}

async function answerOffer(town: Town, car: TownCar, job: Job) {
  const luck = town.dice.between(0, 1);
  if (luck < 0.08) {
    await town.attempt(() => car.phone.answer('request:accept'));
    town.model.accept(job);
  } else if (luck < 0.13) {
    await town.attempt(() => car.phone.answer('request:decline'));
    town.model.passOn(job, 'DECLINED');
  } else if (luck < 0.135) await town.setOnline(car, false);
  else return;
  await town.compare([job]);
}

async function drive(town: Town, car: TownCar, job: Job) {
  if (!town.dice.chance(0.06)) return;
  const send = (route: string, body = {}) =>
    town.attempt(() => car.phone.post(`/rides/${job.id}/${route}`, body));
  if (job.awaitsCash) {
    await send('cash', { received: (await car.phone.get(`/rides/${job.id}`)).cashDue });
    town.model.release(job);
  } else if (job.status !== 'IN_PROGRESS' && town.dice.chance(0.04)) {
    await send('cancel', { reason: 'BREAKDOWN' });
    town.model.step(job, 'CANCELLED');
  } else {
    const [route, status] = NEXT_STEPS[job.status]!;
    await send(route);
    town.model.step(job, status);
    // The phone dies for good, and only the server's deadlines can end this ride.
    if (town.dice.chance(0.01)) car.silentUntil = Infinity;
  }
  await town.compare([job]);
}

export async function driversAct(town: Town) {
  const { dice, now } = town;
  const awake = town.cars.filter((car) => car.silentUntil <= now);
  const pinging = awake.filter((car) => car.online && now - car.heardAt >= 4000 && dice.chance(0.5));
  for (const car of pinging) car.at = movedBy(car.at, dice.between(0, 100), dice.between(0, 360));
  await Promise.all(pinging.map((car) => town.ping(car)));

  for (const car of awake) {
    if (dice.chance(0.003)) car.silentUntil = now + dice.between(10_000, 120_000);
    else if (!car.job) await waitForWork(town, car);
    else if (car.job.status === 'REQUESTED') await answerOffer(town, car, car.job);
    else await drive(town, car, car.job);
  }
}

export async function ridersAct(town: Town) {
  for (const [rider, job] of town.riders) {
    if (!['REQUESTED', 'ACCEPTED', 'ARRIVED'].includes(job.status) || !town.dice.chance(0.003)) continue;
    await town.attempt(() => rider.post(`/rides/${job.id}/cancel`));
    town.model.step(job, 'CANCELLED');
    await town.compare([job]);
  }
}

import { expect, test } from 'vitest';
import { storedText } from '../../test/database-watch';
import { sharedServer } from '../../test/each-test';
import { DAKAR, newRider, PARIS } from '../../test/people';
import { request } from '../../test/rides';

const server = sharedServer();

test("Home and Work are saved, replaced and removed, and are their owner's alone", async () => {
  const [rider, other] = [await newRider(server), await newRider(server)];
  await other.send('PUT', '/account/places/WORK', PARIS);
  await rider.send('PUT', '/account/places/WORK', PARIS);
  await rider.send('PUT', '/account/places/HOME', PARIS);
  await rider.send('PUT', '/account/places/HOME', DAKAR);
  const home = { kind: 'HOME', ...DAKAR };
  expect(await rider.get('/account/places')).toEqual([home, { kind: 'WORK', ...PARIS }]);

  expect((await rider.send('DELETE', '/account/places/WORK')).body).toEqual([home]);
  expect((await rider.send('DELETE', '/account/places/WORK')).body).toEqual([home]);
  expect(await other.get('/account/places')).toEqual([{ kind: 'WORK', ...PARIS }]);
});

test('they are erased with the account', async () => {
  const rider = await newRider(server);
  await rider.send('PUT', '/account/places/HOME', { ...PARIS, label: 'Private door' });
  expect(await storedText(server)).toContain('Private door');
  await rider.send('DELETE', '/account');
  expect(await storedText(server)).not.toContain('Private door');
});

test("a deleted trip's ends are listed for the rider's other phones, without their labels", async () => {
  const [rider, other] = [await newRider(server), await newRider(server)];
  const { id, pickup, destination } = (await request(rider)).body;
  await rider.post(`/rides/${id}/cancel`);
  expect(await rider.get('/account/deleted-trips')).toEqual([]);

  await rider.send('DELETE', `/rides/${id}`);
  const [from, to] = [pickup, destination].map(({ lat, lng }) => ({ lat, lng }));
  expect(await rider.get('/account/deleted-trips')).toEqual([{ id, pickup: from, destination: to }]);
  expect(await other.get('/account/deleted-trips')).toEqual([]);
});

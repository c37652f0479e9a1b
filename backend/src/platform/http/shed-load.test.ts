import { expect, test, vi } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { call, newRider } from '../../../test/people';
import { quoteFor } from '../../../test/rides';

const server = sharedServer();

test('past capacity a booking is refused and leaves nothing, so its key books the ride later', async () => {
  const [first, rider] = [await newRider(server), await newRider(server)];
  async function bookingOf(person: typeof rider) {
    const body = { quoteId: (await quoteFor(person)).quoteId, paymentMethodId: person.id };
    return () => person.post('/rides', body, { 'idempotency-key': 'key' });
  }
  const [bookFirst, book] = [await bookingOf(first), await bookingOf(rider)];
  const busy = { status: 503, body: { code: 'BUSY', retryInS: 2 } };

  // The first booking finds a line for the database that does not move.
  let moveOn!: () => void;
  const waitInLine = vi.spyOn(server.ctx.db, 'waitInLine');
  waitInLine.mockReturnValueOnce(new Promise((resolve) => (moveOn = resolve)));
  const stalled = bookFirst();
  await expect.poll(() => waitInLine).toHaveBeenCalled();
  const crowd = Array.from({ length: 51 }, book);
  expect(await Promise.race(crowd)).toMatchObject(busy);
  expect((await call(server, null, 'GET', '/health')).status).toBe(200);
  expect((await rider.get('/rides/active')).ride).toBeNull();

  await server.advance(6001);
  expect(await Promise.all([stalled, ...crowd])).toMatchObject(Array(52).fill(busy));
  moveOn();
  expect((await book()).body.status).toBe('REQUESTED');
});

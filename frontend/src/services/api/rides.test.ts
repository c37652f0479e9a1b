import { MINUTE_MS, REQUEST_TIMEOUT_MS } from '@ride-hailing/domain/timings';
import { PICKUP } from '../../testing/samples';
import { freshPhone } from '../../testing/scripted-phone';
import { SILENCE } from '../../testing/scripted-server';
import { endTrip } from './rides';

test.each([
  { fixCount: 0, leastMs: 0, mostMs: 1000 },
  { fixCount: 900, leastMs: 20_000, mostMs: MINUTE_MS },
  { fixCount: 21_600, leastMs: MINUTE_MS, mostMs: 2 * MINUTE_MS },
])('End with $fixCount fixes gets time to upload them', async ({ fixCount, leastMs, mostMs }) => {
  const server = await freshPhone();
  server.outage = SILENCE;
  const fixes = Array(fixCount).fill({ lat: PICKUP.lat, lng: PICKUP.lng, accuracy: 5, ts: server.now() });
  const onFailure = jest.fn();
  endTrip('ride', { fixes }).catch(onFailure);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + leastMs);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(mostMs - leastMs);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'TIMEOUT' }));
});

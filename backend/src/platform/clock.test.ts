import { expect, test } from 'vitest';
import { steadyTime } from './clock';

function machine() {
  let [wall, uptime] = [1e12, 0];
  const now = steadyTime(
    () => wall,
    () => uptime,
  );
  const pass = (ms: number) => void ([wall, uptime] = [wall + ms, uptime + ms]);
  return { now, pass, set: (byMs: number) => void (wall += byMs), leadMs: () => now() - wall };
}

test('time runs on when the clock is set back, and meets it again', () => {
  const { now, pass, set, leadMs } = machine();
  const before = now();
  set(-120_000);
  pass(50_000);
  expect(now() - before).toBe(49_000);
  pass(6_000_000);
  expect(leadMs()).toBe(0);
});

test.each([120_000, -86_400_000])('a clock set by %d ms is followed at once', (byMs) => {
  const { set, leadMs } = machine();
  set(byMs);
  expect(leadMs()).toBe(0);
});

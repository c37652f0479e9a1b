import type { Fix } from '@ride-hailing/domain/api/common';
import type { StoredFix } from '../tables';

const NUMBERS_PER_FIX = 4;

export function packFix({ lat, lng, accuracy }: Fix, ts: number): StoredFix {
  return [ts, lat, lng, accuracy ?? null];
}

/** For another thread: copying fixes as objects takes as long as parsing them. */
export function toNumbers(fixes: readonly Fix[]): Float64Array {
  const numbers = new Float64Array(fixes.length * NUMBERS_PER_FIX);
  for (const [index, { ts, lat, lng, accuracy }] of fixes.entries())
    numbers.set([ts, lat, lng, accuracy ?? NaN], index * NUMBERS_PER_FIX);
  return numbers;
}

export function countFixes(numbers: Float64Array): number {
  return numbers.length / NUMBERS_PER_FIX;
}

export function toFixes(numbers: Float64Array): Fix[] {
  return Array.from({ length: countFixes(numbers) }, (_, index) => {
    const at = index * NUMBERS_PER_FIX;
    const accuracy = Number.isNaN(numbers[at + 3]) ? null : numbers[at + 3];
    return { ts: numbers[at]!, lat: numbers[at + 1]!, lng: numbers[at + 2]!, accuracy };
  });
}

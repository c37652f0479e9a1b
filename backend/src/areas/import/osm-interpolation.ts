import { metresBetween, pointBetween, roundedPoint, type Point } from '@ride-hailing/domain/geo';
import { houseNumbersIn } from '../places/house-number';
import type { Address } from '../places/address-table';

const STEP_OF_RULE: Partial<Record<string, number>> = { odd: 2, even: 2, all: 1 };
/** A longer run is a slip in one of its ends. */
const MOST_HOUSES = 500;

function pointAlong(line: readonly Point[], share: number): Point {
  const lengthsM = line.slice(1).map((end, at) => metresBetween(line[at]!, end));
  let leftM = share * lengthsM.reduce((sum, lengthM) => sum + lengthM, 0);
  for (const [at, lengthM] of lengthsM.entries()) {
    if (leftM < lengthM) return pointBetween(line[at]!, line[at + 1]!, leftM / lengthM);
    leftM -= lengthM;
  }
  return line.at(-1)!;
}

function numbersBetween(from: string, to: string, rule: string): string[] {
  const [[first], [last]] = [houseNumbersIn(from), houseNumbersIn(to)];
  if (!first || !last) return [];
  // A bare number counts as the letter before "a".
  const letterOf = (suffix: string): number => (suffix.trim().toLowerCase() || '`').charCodeAt(0);
  const isAlphabetic = rule === 'alphabetic';
  const [start, end] = isAlphabetic
    ? [letterOf(first.suffix), letterOf(last.suffix)]
    : [first.number, last.number];
  const step = isAlphabetic ? 1 : (STEP_OF_RULE[rule] ?? Number(rule));
  const count = Math.abs(end - start) / step - 1;
  if (!Number.isInteger(step) || !Number.isInteger(count) || count < 1 || count > MOST_HOUSES) return [];
  return Array.from({ length: count }, (_, at) => start + Math.sign(end - start) * step * (at + 1)).map(
    (value) => (isAlphabetic ? `${first.number}${String.fromCharCode(value)}` : String(value)),
  );
}

/** The houses that an `addr:interpolation` line spaces evenly between those of its nodes that have a number. */
export function interpolatedHouses(
  rule: string,
  atNodes: readonly (Address | undefined)[],
  line: readonly Point[],
): Address[] {
  // Where the city's edge cuts the line, its points no longer answer to its nodes.
  if (line.length !== atNodes.length) return [];
  const numbered = atNodes.flatMap((house, at) => (house ? [{ house, at }] : []));
  return numbered.slice(1).flatMap((to, before) => {
    const from = numbered[before]!;
    const stretch = line.slice(from.at, to.at + 1);
    return numbersBetween(from.house.number, to.house.number, rule).map((number, at, { length }) => ({
      ...from.house,
      ...roundedPoint(pointAlong(stretch, (at + 1) / (length + 1))),
      number,
      approximate: true,
    }));
  });
}

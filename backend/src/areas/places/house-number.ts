import { labelFrom, type HouseNumber } from './place';
import { wordsOf } from './words';

/** Files write "12 bis" as "12 b", and "12 ter" as "12 t" or "12 c". */
const LETTERS_OF_SUFFIX = new Map(Object.entries({ bis: 'b', ter: 'tc', quater: 'qd', quinquies: 'e' }));
/** France's address file gives 0 or 99999 to a place without a number. */
const HIGHEST_NUMBER = 99_998;
const LONGEST_SUFFIX = 10;
const NUMBER_THEN_STREET =
  /^(\d+[a-z]?(?:[-;]\d+[a-z]?)*(?: ?(?:bis|ter|quater)| [a-z](?= \p{L}{3}))?),? (\p{L}.*|\d+\p{L}.*)$/iu;

export function isSuffix(word: string): boolean {
  return /^[a-z]$/.test(word) || LETTERS_OF_SUFFIX.has(word);
}

export function areSameSuffix(a: string, b: string): boolean {
  if (a === b) return true;
  const [first = '', second = ''] = [a, b].map((suffix) => wordsOf(suffix).join(''));
  const standsFor = (word: string, letter: string): boolean =>
    letter.length === 1 && (LETTERS_OF_SUFFIX.get(word)?.includes(letter) ?? false);
  return first === second || standsFor(first, second) || standsFor(second, first);
}

/** The numbers that a door bears: two for "12-14" or "12;14", and none for "Villa 3". */
export function houseNumbersIn(written: string): HouseNumber[] {
  const numbers: HouseNumber[] = [];
  for (const one of written.split(/\s*[-;,]\s*(?=\d)/)) {
    const [, digits, suffix = ''] = /^(\d+)(.*)$/.exec(one.trim()) ?? [];
    const number = Number(digits);
    if (number > 0 && number <= HIGHEST_NUMBER && suffix.length <= LONGEST_SUFFIX)
      numbers.push({ number, suffix });
  }
  return numbers;
}

/** "12 bis Rue Pasteur" as its number and its street. */
export function splitAddress(address: string): { number: string; street: string } | undefined {
  const [, number = '', street = ''] = NUMBER_THEN_STREET.exec(address) ?? [];
  return houseNumbersIn(number).length > 0 ? { number, street } : undefined;
}

export function addressOf({ number, suffix }: HouseNumber, street: string): string {
  return labelFrom(`${number}${suffix} ${street}`);
}

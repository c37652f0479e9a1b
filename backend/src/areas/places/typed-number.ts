import { houseNumbersIn, isSuffix } from './house-number';
import type { HouseNumber } from './place';
import type { Query } from './read-query';
import { isOrdinalEnding, isSmallWord, isStreetType } from './word-meanings';
import { isNumber } from './words';

/** A house number in the typed words from `first` up to, and without, `end`. */
export interface TypedNumber extends HouseNumber {
  first: number;
  end: number;
}

/** After a street's name, a number this long is a postcode. Before it, one digit more. */
const POSTCODE_DIGITS = 4;
/** What may stand between a number and its street: "10, résidence les Lilas, rue de Bayard". */
const MOST_WORDS_BETWEEN = 4;

export function mayBePostcode(word: string): boolean {
  return isNumber(word) && word.length >= POSTCODE_DIGITS;
}

/**
 * The house number among the words that a street's name left free: before the name as in France, or else just after it
 * as in Belgium.
 */
export function houseNumberIn(query: Query, isFree: readonly boolean[]): TypedNumber | undefined {
  const textAt = (at: number): string => (isFree[at] ? query.words[at]!.text : '');
  const isCandidate = (at: number): boolean => isNumber(textAt(at)) && !query.isDetail[at];
  const isInName = (free: boolean, at: number): boolean => !free && query.weights[at]! > 0;
  const [nameFirst, nameLast] = [isFree.findIndex(isInName), isFree.findLastIndex(isInName)];

  function numberAt(first: number): TypedNumber | undefined {
    const next = textAt(first + 1);
    // Before a name that starts without its type, "r" is "rue" and "l" an article.
    const isOtherWord =
      isStreetType(next) ||
      (first + 2 === nameFirst && /^[dl]$/.test(next) && !isStreetType(query.words[nameFirst]!.text));
    const suffix = isSuffix(next) && !isOtherWord ? (next.length > 1 ? ` ${next}` : next.toUpperCase()) : '';
    const [house] = houseNumbersIn(textAt(first) + suffix);
    return house && { ...house, first, end: first + (suffix ? 2 : 1) };
  }

  for (let at = nameFirst - 1; at >= Math.max(0, nameFirst - 1 - MOST_WORDS_BETWEEN); at--) {
    if (isCandidate(at) && textAt(at).length <= POSTCODE_DIGITS) return numberAt(at);
  }
  let after = nameLast + 1;
  while (isSmallWord(textAt(after))) after++;
  const isHouse = isCandidate(after) && !mayBePostcode(textAt(after)) && !isOrdinalEnding(textAt(after + 1));
  return isHouse ? numberAt(after) : undefined;
}

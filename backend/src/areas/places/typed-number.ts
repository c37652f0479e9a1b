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
export function houseNumberIn(
  query: Query,
  isFree: readonly boolean[],
  isNameFinished: boolean,
): TypedNumber | undefined {
  const textAt = (at: number): string => (isFree[at] ? query.words[at]!.text : '');
  const isCandidate = (at: number): boolean => isNumber(textAt(at)) && !query.isDetail[at];
  /** As in "15 p1". */
  const isCompound = (at: number): boolean =>
    isCandidate(at - 1) &&
    /^[b-z]$/.test(textAt(at)) &&
    !isSmallWord(textAt(at)) &&
    /^\d{1,2}$/.test(textAt(at + 1));
  const isInName = (free: boolean, at: number): boolean => !free && query.weights[at]! > 0;
  const [nameFirst, nameLast] = [isFree.findIndex(isInName), isFree.findLastIndex(isInName)];

  function suffixAt(at: number): string[] {
    const word = textAt(at);
    const isBeforeType = at + 1 === nameFirst && isStreetType(query.words[nameFirst]!.text);
    // Otherwise "r" is "rue", and "d" or "l" an article.
    if (isStreetType(word) || (at + 1 === nameFirst && !isBeforeType && /^[dl]$/.test(word))) return [];
    if (isCompound(at)) return [word, textAt(at + 1)];
    return isSuffix(word) || (isBeforeType && /^[a-z]{2}$/.test(word) && !isSmallWord(word)) ? [word] : [];
  }

  function numberAt(first: number): TypedNumber | undefined {
    const words = suffixAt(first + 1);
    const suffix = words.join('');
    const [house] = houseNumbersIn(
      textAt(first) + (/^[a-z]{3,}$/.test(suffix) ? ` ${suffix}` : suffix.toUpperCase()),
    );
    return house && { ...house, first, end: first + 1 + words.length };
  }

  for (let at = nameFirst - 1; at >= Math.max(0, nameFirst - 1 - MOST_WORDS_BETWEEN); at--) {
    if (isCandidate(at) && textAt(at).length <= POSTCODE_DIGITS)
      return numberAt(isCompound(at - 1) ? at - 2 : at);
  }
  if (!isNameFinished) return undefined;
  let after = nameLast + 1;
  while (isSmallWord(textAt(after))) after++;
  const isHouse = isCandidate(after) && !mayBePostcode(textAt(after)) && !isOrdinalEnding(textAt(after + 1));
  return isHouse ? numberAt(after) : undefined;
}

import { isStreetType, synonymsOf } from './word-meanings';
import { isNumber, type Word } from './words';

export const LIKENESS = {
  same: 1,
  synonym: 0.95,
  sameSound: 0.85,
  unfinished: 0.8,
  shortened: 0.62,
  slipInLongWord: 0.6,
  slip: 0.5,
  slipInSound: 0.45,
  twoSlips: 0.4,
  unfinishedWithSlip: 0.35,
};

export interface TypedWord extends Word {
  /** The rider may still be typing it. */
  isLast: boolean;
}

export const SHORTEST_UNFINISHED_WITH_SLIP = 5;
const LONGEST_COMPARED = 40;
const rows = [0, 1, 2].map(() => new Uint8Array(LONGEST_COMPARED + 3));

/**
 * The fewest letters to add, drop, change or swap to turn `typed` into `word`, or with `toStart` into a start of it.
 * Anything over `most` counts as `most + 1`.
 */
export function slipsBetween(typed: string, word: string, most: number, toStart = false): number {
  const width = Math.min(word.length, typed.length + most);
  const isOutOfReach = typed.length - width > most || (!toStart && width < word.length);
  if (isOutOfReach || typed.length > LONGEST_COMPARED) return most + 1;
  let row = rows[0]!;
  for (let column = 0; column <= width; column++) row[column] = column;
  let least = 0;
  for (let at = 1; at <= typed.length; at++) {
    const above = row;
    const twoAbove = rows[(at + 1) % 3]!;
    const letter = typed.charCodeAt(at - 1);
    row = rows[at % 3]!;
    least = row[0] = at;
    for (let column = 1; column <= width; column++) {
      const other = word.charCodeAt(column - 1);
      let slips = Math.min(
        above[column - 1]! + (letter === other ? 0 : 1),
        above[column]! + 1,
        row[column - 1]! + 1,
      );
      if (
        at > 1 &&
        column > 1 &&
        letter === word.charCodeAt(column - 2) &&
        typed.charCodeAt(at - 2) === other
      ) {
        slips = Math.min(slips, twoAbove[column - 2]! + 1);
      }
      row[column] = slips;
      if (slips < least) least = slips;
    }
    if (least > most) return most + 1;
  }
  return Math.min(most + 1, toStart ? least : row[width]!);
}

export function slipsAllowedIn(typed: string): number {
  return typed.length >= 8 ? 2 : 1;
}

function likenessWithSlips(typed: TypedWord, word: Word): number {
  const { length } = typed.text;
  // One letter turns a short word into many others, but "re" before a name can only be "rue".
  const isTooShort = length < 3 || Math.max(length, word.text.length) < 4;
  if (isTooShort && !(length > 1 && word.text.length > 2 && isStreetType(word.text))) return 0;
  const most = slipsAllowedIn(typed.text);
  const slips = slipsBetween(typed.text, word.text, most);
  if (slips === 1) return length >= 6 ? LIKENESS.slipInLongWord : LIKENESS.slip;
  if (typed.sound.length >= 5 && slipsBetween(typed.sound, word.sound, 1) === 1) return LIKENESS.slipInSound;
  if (slips <= most) return LIKENESS.twoSlips;
  const mayBeUnfinished = typed.isLast && length >= SHORTEST_UNFINISHED_WITH_SLIP;
  return mayBeUnfinished && slipsBetween(typed.text, word.text, 1, true) === 1
    ? LIKENESS.unfinishedWithSlip
    : 0;
}

export function likenessOfStart({ text, isLast }: TypedWord): number {
  if (isLast) return isNumber(text) ? LIKENESS.slip : LIKENESS.unfinished;
  return text.length >= 3 && !isNumber(text) ? LIKENESS.shortened : 0;
}

/** From 0 to 1: how surely a typed word stands for a word of a name. */
export function likeness(typed: TypedWord, word: Word): number {
  if (typed.text === word.text) return LIKENESS.same;
  if (synonymsOf(typed.text).includes(word.text)) return LIKENESS.synonym;
  if (typed.sound === word.sound && typed.text.length >= 3) return LIKENESS.sameSound;
  const asStart = word.text.startsWith(typed.text) ? likenessOfStart(typed) : 0;
  return asStart > 0 || isNumber(typed.text) || isNumber(word.text)
    ? asStart
    : likenessWithSlips(typed, word);
}

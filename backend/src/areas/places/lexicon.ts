import {
  likeness,
  LIKENESS,
  likenessOfStart,
  SHORTEST_UNFINISHED_WITH_SLIP,
  slipsAllowedIn,
  type TypedWord,
} from './likeness';
import { countOf, packStrings, stringAt, type Packed } from './packed';
import { synonymsOf } from './word-meanings';
import { isNumber, spoken, type Word } from './words';

/** Distinct words, numbered in code-unit order, so that those with one start are neighbours. */
export interface Lexicon {
  texts: Packed<string>;
  sounds: Packed<string>;
  /** Each word's letters as bits, which rule out most words without reading them. */
  letters: Int32Array;
  firstLetters: Int32Array;
}

/** The words numbered from `first` up to, and without, `end`. */
export interface WordMatch {
  first: number;
  end: number;
  quality: number;
}

const HEAD_LENGTH = SHORTEST_UNFINISHED_WITH_SLIP;
/** Letters that can make one sound share a bit. */
const SOUNDS_LIKE: Record<string, string> = { y: 'i', k: 'c', q: 'c', z: 's', w: 'u' };
const AFTER_EVERY_LETTER = '\uffff';

function letterBits(text: string): number {
  let bits = 0;
  for (const letter of text) bits |= 1 << ((SOUNDS_LIKE[letter] ?? letter).charCodeAt(0) % 32);
  return bits;
}

function hasAtMost(count: number, bits: number): boolean {
  const lessOne = bits & (bits - 1);
  return (count === 1 ? lessOne : lessOne & (lessOne - 1)) === 0;
}

export function lexiconOf(words: Iterable<string>): { lexicon: Lexicon; idOf: Map<string, number> } {
  const sorted = [...new Set(words)].sort();
  const lexicon = {
    texts: packStrings(sorted),
    sounds: packStrings(sorted.map((word) => spoken(word).sound)),
    letters: Int32Array.from(sorted, letterBits),
    firstLetters: Int32Array.from(sorted, (word) => letterBits(word.slice(0, HEAD_LENGTH))),
  };
  return { lexicon, idOf: new Map(sorted.map((word, id) => [word, id])) };
}

export function wordAt({ texts, sounds }: Lexicon, id: number): Word {
  return { text: stringAt(texts, id), sound: stringAt(sounds, id) };
}

function firstFrom({ texts }: Lexicon, text: string): number {
  let [first, end] = [0, countOf(texts)];
  while (first < end) {
    const middle = (first + end) >>> 1;
    if (stringAt(texts, middle) < text) first = middle + 1;
    else end = middle;
  }
  return first;
}

export function exactMatch(lexicon: Lexicon, text: string, quality: number): WordMatch[] {
  const first = firstFrom(lexicon, text);
  const isThere = first < countOf(lexicon.texts) && stringAt(lexicon.texts, first) === text;
  return isThere ? [{ first, end: first + 1, quality }] : [];
}

/** The word itself, what it is short for, and the words that it starts. */
export function plainMatches(lexicon: Lexicon, typed: TypedWord): WordMatch[] {
  const itself = exactMatch(lexicon, typed.text, LIKENESS.same);
  const longer = {
    first: itself[0]?.end ?? firstFrom(lexicon, typed.text),
    end: firstFrom(lexicon, typed.text + AFTER_EVERY_LETTER),
    quality: likenessOfStart(typed),
  };
  return [
    ...itself,
    ...synonymsOf(typed.text).flatMap((word) => exactMatch(lexicon, word, LIKENESS.synonym)),
    ...(longer.quality > 0 && longer.first < longer.end ? [longer] : []),
  ];
}

/** The words of which the typed one may be a misspelling, with at most one slip in its first letters. */
export function misspeltMatches(lexicon: Lexicon, typed: TypedWord): WordMatch[] {
  const { length } = typed.text;
  if (length < 3 || isNumber(typed.text)) return [];
  const { letters, firstLetters } = lexicon;
  const { starts } = lexicon.texts;
  const [bits, headBits] = [letterBits(typed.text), letterBits(typed.text.slice(0, HEAD_LENGTH))];
  // A word that exists is seldom two slips from the one meant, or both wrong and unfinished.
  const isWord = exactMatch(lexicon, typed.text, 1).length > 0;
  const most = isWord ? 1 : slipsAllowedIn(typed.text);
  const mayBeUnfinished = !isWord && typed.isLast && length >= SHORTEST_UNFINISHED_WITH_SLIP;
  const matches: WordMatch[] = [];
  for (let id = 0; id < letters.length; id++) {
    const head = firstLetters[id]!;
    if (!hasAtMost(1, headBits & ~head) || !hasAtMost(1, head & ~headBits)) continue;
    const lacking = bits & ~letters[id]!;
    const longerBy = starts[id + 1]! - starts[id]! - length;
    const mayBeWhole =
      Math.abs(longerBy) <= 2 && hasAtMost(most, lacking) && hasAtMost(most, letters[id]! & ~bits);
    const mayBeStart = mayBeUnfinished && longerBy > 0 && hasAtMost(1, lacking);
    const quality = mayBeWhole || mayBeStart ? likeness(typed, wordAt(lexicon, id)) : 0;
    if (quality > 0) matches.push({ first: id, end: id + 1, quality });
  }
  return matches;
}

import { wordAt } from './lexicon';
import { likeness, LIKENESS } from './likeness';
import { listAt } from './packed';
import type { PlaceIndex } from './place-index';
import type { Piece, Query } from './read-query';
import { isSmallWord, isStreetType } from './word-meanings';
import { isNumber, type Word } from './words';

/** How well each word of a name, and each typed word, is answered by the other side: from 0 to 1. */
export interface NameMatch {
  name: string[];
  ofName: number[];
  ofTyped: number[];
  isInOrder: boolean;
}

interface Pairing {
  piece: Piece;
  /** The name's words from `first` up to, and without, `end`. */
  first: number;
  end: number;
  quality: number;
}

interface Answered {
  word: Word;
  answers: { piece: Piece; quality: number }[];
}

const MOST_JOINED = 4;
/** A missing or extra space is a small slip of its own. */
const JOINED_SHARE = 0.96;

function joinedLikeness(typed: Piece, word: Word): number {
  const quality = likeness(typed, word);
  return quality >= LIKENESS.slipInLongWord ? quality * JOINED_SHARE : 0;
}

/** An article is too short to be guessed at, though it may be half typed. */
function smallWordLikeness({ text, isLast }: Piece, word: Word): number {
  if (text === word.text) return LIKENESS.same;
  return isLast && word.text.startsWith(text) ? LIKENESS.unfinished : 0;
}

function answersTo(word: Word, { words, joined }: Query): Answered['answers'] {
  const answers: Answered['answers'] = [];
  for (const piece of words) {
    const quality =
      isSmallWord(word.text) || (isSmallWord(piece.text) && !piece.isLast)
        ? smallWordLikeness(piece, word)
        : likeness(piece, word);
    if (quality > 0) answers.push({ piece, quality });
  }
  for (const piece of joined) {
    const quality = piece.sound[0] === word.sound[0] ? joinedLikeness(piece, word) : 0;
    if (quality > 0) answers.push({ piece, quality });
  }
  return answers;
}

/** "lafayette" for La Fayette, and "29" for Vingt-Neuf. */
function joinedPairings(name: readonly Word[], { words }: Query): Pairing[] {
  const pairings: Pairing[] = [];
  for (let first = 0; first < name.length; first++) {
    let { text, sound } = name[first]!;
    for (let end = first + 2; end <= Math.min(name.length, first + MOST_JOINED); end++) {
      const lengthBefore = text.length;
      text += name[end - 1]!.text;
      sound += name[end - 1]!.sound;
      for (const piece of words) {
        const reachesLastWord = piece.text.length > lengthBefore + 1 && piece.text[0] === text[0];
        if (isNumber(text) || !(reachesLastWord || isNumber(piece.text))) continue;
        const quality = joinedLikeness(piece, { text, sound });
        if (quality > 0) pairings.push({ piece, first, end, quality });
      }
    }
  }
  return pairings;
}

/** Best first. Of two equal words, as in "4 rue du 4 septembre", the one in step with the rest comes first. */
function inOrderOfTrust(pairings: Pairing[]): Pairing[] {
  const strength = ({ piece, quality }: Pairing): number => quality * piece.text.length;
  const shiftOf = ({ piece, first }: Pairing): number => piece.first - first;
  const anchor = pairings.reduce((best, one) => (strength(one) > strength(best) ? one : best));
  const offStep = (one: Pairing): number => Math.abs(shiftOf(one) - shiftOf(anchor));
  return pairings.sort((a, b) => b.quality - a.quality || offStep(a) - offStep(b));
}

function pairOff(answered: readonly Answered[], query: Query): NameMatch {
  const name = answered.map(({ word }) => word);
  const isHouseNumber = ({ piece, first, end }: Pairing): boolean =>
    first > 0 &&
    !isStreetType(name[end]?.text ?? '') &&
    isNumber(piece.text) &&
    isStreetType(query.words[piece.end]?.text ?? '');
  const pairings = joinedPairings(name, query);
  answered.forEach(({ answers }, first) => {
    for (const { piece, quality } of answers) pairings.push({ piece, quality, first, end: first + 1 });
  });

  const [ofName, ofTyped] = [name.map(() => 0), query.words.map(() => 0)];
  const chosen: Pairing[] = [];
  const isFree = (qualities: number[], first: number, end: number): boolean =>
    qualities.every((quality, at) => quality === 0 || at < first || at >= end);
  for (const pairing of pairings.length > 0 ? inOrderOfTrust(pairings) : []) {
    const { piece, first, end, quality } = pairing;
    if (!isFree(ofName, first, end) || !isFree(ofTyped, piece.first, piece.end) || isHouseNumber(pairing))
      continue;
    ofName.fill(quality, first, end);
    ofTyped.fill(quality, piece.first, piece.end);
    if (!isSmallWord(piece.text)) chosen.push(pairing);
  }
  const isInOrder = chosen.every((a) =>
    chosen.every((b) => a.first < b.first === a.piece.first < b.piece.first),
  );
  return { name: name.map(({ text }) => text), ofName, ofTyped, isInOrder };
}

/** Pairs a query's words with those of any spelling in the index. Each distinct word is compared once. */
export function nameMatcher(index: PlaceIndex, query: Query): (spelling: number) => NameMatch {
  const known = new Map<number, Answered>();
  const answeredAt = (id: number): Answered => {
    if (!known.has(id)) {
      const word = wordAt(index.lexicon, id);
      known.set(id, { word, answers: answersTo(word, query) });
    }
    return known.get(id)!;
  };
  return (spelling) => pairOff([...listAt(index.wordsOfSpelling, spelling)].map(answeredAt), query);
}

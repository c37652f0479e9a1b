import type { TypedWord } from './likeness';
import { isDetailWord, isOrdinalEnding, weightOf } from './word-meanings';
import { isNumber, spoken, wordsOf } from './words';

/** One typed word, or a few in a row taken as one: those from `first` up to, and without, `end`. */
export interface Piece extends TypedWord {
  first: number;
  end: number;
}

export interface Query {
  words: Piece[];
  weights: number[];
  /** Neighbours written as one, since "koren markt" may be Korenmarkt. */
  joined: Piece[];
  /** For each word, whether it seems to be about a flat, a floor or the post. */
  isDetail: boolean[];
}

const MOST_WORDS = 20;
const MOST_JOINED = 3;
/** "10-12 rue Collange" is looked for as number 10. */
const END_OF_RANGE = /(?<=\d)(?:[-–/]\d{1,4}){1,3}(?=,? +\p{L})/gu;

export function pieceOf(text: string, first: number, end: number, wordCount: number): Piece {
  const { sound } = spoken(text);
  return { text, sound, isLast: end === wordCount, first, end };
}

function detailsIn(words: readonly string[]): boolean[] {
  // "porte de Choisy" is a name.
  const isDetail = words.map((word, at) => isDetailWord(word) && !/^d[eu]s?$/.test(words[at + 1] ?? ''));
  words.forEach((word, at) => {
    if (!isDetailWord(word) || !isDetail[at]) return;
    const next = words[at + 1] ?? '';
    if (isOrdinalEnding(words[at - 1] ?? '') && isNumber(words[at - 2] ?? ''))
      isDetail.fill(true, at - 2, at);
    else if (next.length === 1 || isNumber(next)) isDetail[at + 1] = true;
  });
  return isDetail;
}

export function readQuery(text: string): Query {
  const typed = wordsOf(text.replace(END_OF_RANGE, '')).slice(0, MOST_WORDS);
  const joined: Piece[] = [];
  for (let first = 0; first < typed.length; first++) {
    for (let end = first + 2; end <= Math.min(typed.length, first + MOST_JOINED); end++) {
      const run = typed.slice(first, end);
      if (!run.some(isNumber)) joined.push(pieceOf(run.join(''), first, end, typed.length));
    }
  }
  return {
    words: typed.map((word, at) => pieceOf(word, at, at + 1, typed.length)),
    weights: typed.map(weightOf),
    joined,
    isDetail: detailsIn(typed),
  };
}

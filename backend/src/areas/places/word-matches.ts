import { countOf, type Packed } from './packed';
import { isNumber, synonymsOf } from './words';

/** The words numbered from `first` up to, and without, `end`. */
interface Span {
  first: number;
  end: number;
}

export interface WordMatch extends Span {
  /** Out of 100. */
  quality: number;
}

const QUALITY = { whole: 100, synonym: 95, prefix: 80, wholeWithTypo: 50, prefixWithTypo: 35 };
const SHORTEST_WITH_TYPO = 4;
const PAST_THE_END = -1;

function letterAt({ content, starts }: Packed<string>, word: number, depth: number): number {
  const position = starts[word]! + depth;
  return position < starts[word + 1]! ? content.charCodeAt(position) : PAST_THE_END;
}

/** In a span whose words share `depth` letters, the first word whose next letter is past `letter`. */
function firstPast(words: Packed<string>, span: Span, depth: number, letter: number): number {
  let { first, end } = span;
  while (first < end) {
    const middle = (first + end) >>> 1;
    if (letterAt(words, middle, depth) > letter) end = middle;
    else first = middle + 1;
  }
  return first;
}

function continuingWith(words: Packed<string>, from: Span, depth: number, letters: string): Span {
  let span = from;
  for (let at = 0; at < letters.length && span.first < span.end; at++) {
    const letter = letters.charCodeAt(at);
    span = {
      first: firstPast(words, span, depth + at, letter - 1),
      end: firstPast(words, span, depth + at, letter),
    };
  }
  return span;
}

function nextLetters(words: Packed<string>, span: Span, depth: number): string[] {
  const letters: string[] = [];
  let first = firstPast(words, span, depth, PAST_THE_END);
  while (first < span.end) {
    const letter = letterAt(words, first, depth);
    letters.push(String.fromCharCode(letter));
    first = firstPast(words, { first, end: span.end }, depth, letter);
  }
  return letters;
}

/** The words that a typed word may stand for, best first. The sorted list is walked like a trie. */
export function matchesOf(words: Packed<string>, typed: string): WordMatch[] {
  const matches: WordMatch[] = [];
  const collect = (from: Span, depth: number, rest: string, whole: number, prefix?: number): void => {
    const { first, end } = continuingWith(words, from, depth, rest);
    if (first === end) return;
    const isWord = letterAt(words, first, depth + rest.length) === PAST_THE_END;
    if (isWord) matches.push({ first, end: first + 1, quality: whole });
    if (prefix) matches.push({ first: first + Number(isWord), end, quality: prefix });
  };

  let span = { first: 0, end: countOf(words) };
  collect(span, 0, typed, QUALITY.whole, QUALITY.prefix);
  for (const synonym of synonymsOf(typed)) {
    if (synonym !== typed) collect(span, 0, synonym, QUALITY.synonym);
  }

  const mayHaveTypo = typed.length >= SHORTEST_WITH_TYPO && !isNumber(typed);
  for (let depth = 0; mayHaveTypo && depth < typed.length && span.first < span.end; depth++) {
    const [letter, after] = [typed.charAt(depth), typed.slice(depth + 1)];
    const corrections = new Set([after, after.charAt(0) + letter + after.slice(1)]);
    for (const other of nextLetters(words, span, depth)) {
      corrections.add(other + letter + after);
      corrections.add(other + after);
    }
    corrections.delete(letter + after);
    for (const rest of corrections) {
      // Three letters begin too many words to be a useful guess.
      const prefix = depth + rest.length >= SHORTEST_WITH_TYPO ? QUALITY.prefixWithTypo : undefined;
      collect(span, depth, rest, QUALITY.wholeWithTypo, prefix);
    }
    span = continuingWith(words, span, depth, letter);
  }
  return matches.sort((a, b) => b.quality - a.quality);
}

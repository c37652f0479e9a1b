import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import { exactMatch, misspeltMatches, plainMatches, type WordMatch } from './lexicon';
import { LIKENESS } from './likeness';
import type { Mention } from './mentions';
import type { PlaceIndex } from './place-index';
import { nearness, WORTH } from './ranking';
import type { Piece, Query } from './read-query';
import { WEIGHT_OF_COMMON_WORD } from './word-meanings';
import { isNumber } from './words';

interface Term {
  weight: number;
  matches: WordMatch[];
}

/** Of streets, and as many of other places, so that the shops of a street cannot crowd it out. */
const MOST_CANDIDATES = 24;
const MOST_FOCUSES = 4;
const SHORTEST_PART = 4;
const STREET = PLACE_KINDS.indexOf('street');

// Kept between searches, which never overlap: clearing what one touched is cheaper than allocating.
let tally = { sums: new Float32Array(), lastTerms: new Uint8Array(), touched: new Uint32Array() };

/** "lafayette" holds "fayette", and "saintlazare" holds "saint" and "lazare". */
function partsOf({ lexicon }: PlaceIndex, { text }: Piece): WordMatch[] {
  if (isNumber(text)) return [];
  return Array.from({ length: Math.max(0, text.length - SHORTEST_PART) }, (_, at) => SHORTEST_PART + at)
    .flatMap((length) => [text.slice(0, length), text.slice(-length)])
    .flatMap((part) => exactMatch(lexicon, part, part.length / text.length));
}

function termsOf(index: PlaceIndex, query: Query, mentions: readonly Mention[]): Term[] {
  const { lexicon } = index;
  const hasOnlySmallWords = query.weights.every((weight) => weight === 0);
  const words = query.words.flatMap((word, at): Term[] => {
    // "rue la" may be the start of "rue Lafayette".
    const weight = query.weights[at] || (word.isLast || hasOnlySmallWords ? WEIGHT_OF_COMMON_WORD : 0);
    if (weight === 0) return [];
    const mayBeNoName =
      isNumber(word.text) ||
      query.isDetail[at] ||
      mentions.some(({ piece, quality }) => quality === LIKENESS.same && piece.first <= at && at < piece.end);
    const matches = [
      ...plainMatches(lexicon, word),
      ...misspeltMatches(lexicon, word),
      ...partsOf(index, word),
    ];
    return [{ weight: mayBeNoName ? weight / 2 : weight, matches }];
  });
  const joined = query.joined.map((piece) => ({ weight: 1, matches: plainMatches(lexicon, piece) }));
  return [...words, ...joined].filter(({ matches }) => matches.length > 0);
}

/** Sums for each spelling the weight of the terms that it has, and returns the spellings that have any. */
function addUp(
  { spellingsOfWord: { content, starts }, placeOfSpelling }: PlaceIndex,
  terms: Term[],
): Uint32Array {
  const size = placeOfSpelling.length;
  if (tally.sums.length < size) {
    tally = { sums: new Float32Array(size), lastTerms: new Uint8Array(size), touched: new Uint32Array(size) };
  }
  const { sums, lastTerms, touched } = tally;
  let count = 0;
  for (let term = 1; term <= terms.length; term++) {
    const { weight, matches } = terms[term - 1]!;
    for (const { first, end, quality } of matches.sort((a, b) => b.quality - a.quality)) {
      for (let at = starts[first]!, stop = starts[end]!; at < stop; at++) {
        const spelling = content[at]!;
        if (lastTerms[spelling] === term) continue;
        if (lastTerms[spelling] === 0) touched[count++] = spelling;
        lastTerms[spelling] = term;
        sums[spelling]! += weight * quality;
      }
    }
  }
  return touched.subarray(0, count);
}

class Shortlist {
  readonly entries: { spelling: number; score: number }[] = [];
  toBeat = -Infinity;

  offer(spelling: number, score: number): void {
    if (score <= this.toBeat) return;
    const { entries } = this;
    let at = entries.length;
    while (at > 0 && entries[at - 1]!.score < score) at--;
    entries.splice(at, 0, { spelling, score });
    if (entries.length > MOST_CANDIDATES) this.toBeat = entries.pop()!.score;
  }
}

/** The spellings most worth a close look, by a rough form of the final ranking. They need not have every typed word. */
export function candidatesIn(
  index: PlaceIndex,
  query: Query,
  mentions: readonly Mention[],
  near: Point,
): number[] {
  const focuses = mentions
    .filter(({ isWholeCity }) => !isWholeCity)
    .sort((a, b) => b.quality - a.quality)
    .flatMap(({ localities }) => localities)
    .slice(0, MOST_FOCUSES);
  const mostForPosition = WORTH.nearness + (focuses.length > 0 ? WORTH.locality : 0);
  const eastScale = metresPerDegreeEast(near.lat);
  const { lats, lngs, kinds, importances, placeOfSpelling, weightOfSpelling } = index;
  const nearnessTo = (point: Point, id: number): number =>
    nearness(
      Math.sqrt(
        ((lats[id]! - point.lat) * METRES_PER_DEGREE) ** 2 + ((lngs[id]! - point.lng) * eastScale) ** 2,
      ),
    );

  const [streets, others] = [new Shortlist(), new Shortlist()];
  const touched = addUp(index, termsOf(index, query, mentions));
  const { sums, lastTerms } = tally;
  for (let at = 0; at < touched.length; at++) {
    const spelling = touched[at]!;
    const id = placeOfSpelling[spelling]!;
    const sum = sums[spelling]!;
    sums[spelling] = lastTerms[spelling] = 0;
    const list = kinds[id] === STREET ? streets : others;
    const score =
      WORTH.word * sum +
      WORTH.wholeName * Math.min(1, sum / weightOfSpelling[spelling]!) +
      WORTH.importance * importances[id]!;
    if (score + mostForPosition <= list.toBeat) continue;
    let inFocus = 0;
    for (const focus of focuses) inFocus = Math.max(inFocus, nearnessTo(focus, id));
    list.offer(spelling, score + WORTH.nearness * nearnessTo(near, id) + WORTH.locality * inFocus);
  }
  return [...streets.entries, ...others.entries].map(({ spelling }) => spelling);
}

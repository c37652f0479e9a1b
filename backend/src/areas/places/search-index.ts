import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { countOf } from './packed';
import { PLACE_GROUPS, type KnownPlace } from './place';
import { placeAt, placesAround, type PlaceIndex } from './place-index';
import { matchesOf, type WordMatch } from './word-matches';
import { isSmallWord } from './words';

export interface Hit {
  place: KnownPlace;
  score: number;
}

interface Term {
  matches: WordMatch[];
  qualityOfWord: Uint8Array;
  spellingCount: number;
}

const WEIGHT = { words: 1, wholeName: 0.4, lastSmallWord: 0.2, importance: 0.35, nearness: 0.2 };
const HALF_NEAR_M = 3000;
/** One look-up takes about as long as reading this many entries of a list. */
const LOOK_UP_COST = 30;
const MOST_SIEVES = 3;
// A search for "rue" matches most of a city. Past these limits only the most important and the nearest are added.
const MOST_TRIED = 20_000;
const MOST_SCORED = 2000;
const MOST_IMPORTANT = 2000;
const NEAREST = { count: 100, withinM: 2000 };

function termFor(index: PlaceIndex, typed: string): Term {
  const matches = matchesOf(index.words, typed);
  const qualityOfWord = new Uint8Array(countOf(index.words));
  const { starts } = index.spellingsOfWord;
  let spellingCount = 0;
  for (const { first, end, quality } of matches.toReversed()) {
    qualityOfWord.fill(quality, first, end);
    spellingCount += starts[end]! - starts[first]!;
  }
  return { matches, qualityOfWord, spellingCount };
}

function qualityIn(index: PlaceIndex, spelling: number, term: Term): number {
  const { content, starts } = index.wordsOfSpelling;
  let best = 0;
  for (let at = starts[spelling]!; at < starts[spelling + 1]!; at++) {
    best = Math.max(best, term.qualityOfWord[content[at]!]!);
  }
  return best / 100;
}

/** From 0, when a term is missing, to 1, when the spelling has every term as typed. */
function qualityOfAll(index: PlaceIndex, spelling: number, terms: readonly Term[]): number {
  let sum = 0;
  // From the end, since the first term chose the spelling and cannot rule it out.
  for (let at = terms.length - 1; at >= 0; at--) {
    const quality = qualityIn(index, spelling, terms[at]!);
    if (quality === 0) return 0;
    sum += quality;
  }
  return sum / terms.length;
}

/** One bit a spelling, set where it holds the term. */
function sieveFor(index: PlaceIndex, term: Term): Uint8Array {
  const { content, starts } = index.spellingsOfWord;
  const bits = new Uint8Array((index.placeOfSpelling.length >> 3) + 1);
  for (const { first, end } of term.matches) {
    for (let at = starts[first]!, stop = starts[end]!; at < stop; at++)
      bits[content[at]! >> 3]! |= 1 << (content[at]! & 7);
  }
  return bits;
}

/** Offers the spellings that hold the first and rarest term, and says whether it got through all of them. */
function offerSpellings(
  index: PlaceIndex,
  [rarest, ...others]: Term[],
  offer: (spelling: number) => boolean,
): boolean {
  const { content, starts } = index.spellingsOfWord;
  // Reading another term's list in order costs far less than looking up the words of scattered spellings.
  const sieves = others
    .filter((term) => term.spellingCount < rarest!.spellingCount * LOOK_UP_COST)
    .slice(0, MOST_SIEVES)
    .map((term) => sieveFor(index, term));
  let [tried, scored] = [0, 0];
  for (const { first, end } of rarest!.matches) {
    spellings: for (let at = starts[first]!; at < starts[end]!; at++) {
      const spelling = content[at]!;
      for (const bits of sieves) if ((bits[spelling >> 3]! & (1 << (spelling & 7))) === 0) continue spellings;
      if (offer(spelling)) scored++;
      if (++tried > MOST_TRIED || scored > MOST_SCORED) return false;
    }
  }
  return true;
}

/** The best `count` places that have every typed word, small words aside. `typed` is not empty. */
export function searchIndex(index: PlaceIndex, typed: string[], near: Point, count: number): Hit[] {
  const needed = typed.every(isSmallWord) ? typed : typed.filter((word) => !isSmallWord(word));
  const terms = needed.map((word) => termFor(index, word)).sort((a, b) => a.spellingCount - b.spellingCount);
  // "rue la" may be the start of "rue Lafayette".
  const unfinished = needed.includes(typed.at(-1)!) ? undefined : termFor(index, typed.at(-1)!);
  const eastScale = metresPerDegreeEast(near.lat);
  const best: { id: number; score: number }[] = [];

  const offer = (spelling: number): boolean => {
    const quality = qualityOfAll(index, spelling, terms);
    if (quality === 0) return false;
    const id = index.placeOfSpelling[spelling]!;
    const northM = (index.lats[id]! - near.lat) * METRES_PER_DEGREE;
    const eastM = (index.lngs[id]! - near.lng) * eastScale;
    const score =
      WEIGHT.words * quality +
      WEIGHT.wholeName * quality * Math.min(1, terms.length / index.weightOfSpelling[spelling]!) +
      WEIGHT.lastSmallWord * (unfinished ? qualityIn(index, spelling, unfinished) : 0) +
      WEIGHT.importance * index.importances[id]! +
      WEIGHT.nearness / (1 + Math.sqrt(northM ** 2 + eastM ** 2) / HALF_NEAR_M);
    if (score <= (best[count - 1]?.score ?? 0)) return true;
    const known = best.find((hit) => hit.id === id);
    if (known) known.score = Math.max(known.score, score);
    else best.push({ id, score });
    best.sort((a, b) => b.score - a.score).splice(count);
    return true;
  };

  if (!offerSpellings(index, terms, offer)) {
    for (let id = 0; id < Math.min(MOST_IMPORTANT, countOf(index.names)); id++) offer(id);
    for (const group of PLACE_GROUPS)
      for (const { id } of placesAround(index, group, near, NEAREST)) offer(id);
  }
  return best.map(({ id, score }) => ({ place: placeAt(index, id), score }));
}

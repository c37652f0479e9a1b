import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import type { Search } from './judge-match';
import type { PlaceIndex } from './place-index';
import { nearness, WORTH } from './ranking';
import { spotsAround } from './spots';
import { tally } from './tally';
import { termsOf, type Term } from './terms';

/** Of streets, and as many of other places, so that the shops of a street cannot crowd it out. */
const MOST_CANDIDATES = 28;
const MOST_FOCUSES = 4;
const STREET = PLACE_KINDS.indexOf('street');
/** "rue" is in most names of a region. The rarest terms are read up to this many names in all. */
const MOST_READ = 10_000;
/** Of the names that have only commoner terms, these are tried. */
const SAMPLE = { first: 3000, mostImportant: 500, nearest: { count: 60, withinM: 2000 } };

function includeSample(index: PlaceIndex, rarest: Term, points: readonly Point[]): void {
  tally.read(index, rarest, 0, SAMPLE.first);
  for (const spelling of index.firstSpellings.subarray(0, SAMPLE.mostImportant)) tally.include(spelling);
  for (const spots of [index.spots.street, index.spots.landmark]) {
    for (const point of points) {
      for (const { placeId } of spotsAround(spots, point, SAMPLE.nearest))
        tally.include(index.firstSpellings[placeId]!);
    }
  }
}

function addUp(index: PlaceIndex, terms: Term[], points: readonly Point[]): void {
  tally.start(index);
  let left = MOST_READ;
  const rare = terms.filter(({ spellingCount }) => (left -= spellingCount) >= 0);
  const common = terms.slice(rare.length);
  for (const term of rare) tally.read(index, term, term.weight, Infinity);
  // Beside a rare word that weighs more, a name with only "rue" has no chance.
  const [rarest] = common.filter(({ weight }) => rare.every((term) => term.weight <= weight));
  if (rarest) includeSample(index, rarest, points);
  for (const term of common) tally.lookUp(index, term);
}

/** One index, and the search as it is put to that index's city. */
interface Scope extends Search {
  index: PlaceIndex;
}

interface Candidate<In> {
  scope: In;
  spelling: number;
  score: number;
}

class Shortlist<In> {
  readonly entries: Candidate<In>[] = [];
  toBeat = -Infinity;

  offer(scope: In, spelling: number, score: number): void {
    if (score <= this.toBeat) return;
    const { entries } = this;
    let at = entries.length;
    while (at > 0 && entries[at - 1]!.score < score) at--;
    entries.splice(at, 0, { scope, spelling, score });
    if (entries.length > MOST_CANDIDATES) this.toBeat = entries.pop()!.score;
  }
}

function offerFrom<In extends Scope>(scope: In, streets: Shortlist<In>, others: Shortlist<In>): void {
  const { index, query, mentions, near } = scope;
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

  addUp(index, termsOf(index, query, mentions), [near, ...focuses.slice(0, 1)]);
  const { sums, spellings } = tally;
  for (let at = 0; at < spellings.length; at++) {
    const spelling = spellings[at]!;
    const sum = sums[spelling]!;
    if (sum === 0) continue;
    const id = placeOfSpelling[spelling]!;
    const list = kinds[id] === STREET ? streets : others;
    const score =
      WORTH.word * sum +
      WORTH.wholeName * Math.min(1, sum / weightOfSpelling[spelling]!) +
      WORTH.importance * importances[id]!;
    if (score + mostForPosition <= list.toBeat) continue;
    let inFocus = 0;
    for (const focus of focuses) inFocus = Math.max(inFocus, nearnessTo(focus, id));
    list.offer(scope, spelling, score + WORTH.nearness * nearnessTo(near, id) + WORTH.locality * inFocus);
  }
}

/** The spellings most worth a close look, by a rough form of the final ranking. They need not have every typed word. */
export function candidatesIn<In extends Scope>(scopes: readonly In[]): Candidate<In>[] {
  const [streets, others] = [new Shortlist<In>(), new Shortlist<In>()];
  for (const scope of scopes) offerFrom(scope, streets, others);
  return [...streets.entries, ...others.entries];
}

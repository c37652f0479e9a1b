import { countOf } from './packed';
import type { NameIndex } from './name-index';
import type { Term } from './terms';

/**
 * Sums for each spelling the weight of the terms that it has. One tally serves every search, since they never overlap,
 * and clearing what a search touched is cheaper than allocating.
 */
class Tally {
  sums = new Float32Array();
  private lastTerms = new Uint8Array();
  private touched = new Uint32Array();
  private count = 0;
  private term = 0;

  get spellings(): Uint32Array {
    return this.touched.subarray(0, this.count);
  }

  start({ placeOfSpelling: { length } }: NameIndex): void {
    for (const spelling of this.spellings) this.sums[spelling] = this.lastTerms[spelling] = 0;
    this.count = 0;
    this.term = 1;
    if (length <= this.sums.length) return;
    this.sums = new Float32Array(length);
    this.lastTerms = new Uint8Array(length);
    this.touched = new Uint32Array(length);
  }

  /** Takes a spelling in, with nothing to its credit. */
  include(spelling: number): void {
    if (this.lastTerms[spelling] !== 0) return;
    this.touched[this.count++] = spelling;
    this.lastTerms[spelling] = 1;
  }

  /** Takes in the first `most` spellings that have a term, and credits them with `weight`. */
  read(
    { spellingsOfWord: { content, starts } }: NameIndex,
    { matches }: Term,
    weight: number,
    most: number,
  ): void {
    const { sums, lastTerms } = this;
    const term = ++this.term;
    let left = most;
    for (const { first, end, quality } of matches) {
      for (let at = starts[first]!, stop = starts[end]!; at < stop && left > 0; at++, left--) {
        const spelling = content[at]!;
        if (lastTerms[spelling] === term) continue;
        this.include(spelling);
        lastTerms[spelling] = term;
        sums[spelling]! += weight * quality;
      }
    }
  }

  /** Credits the spellings already taken in. For a common term it costs less than reading its whole list. */
  lookUp({ wordsOfSpelling: { content, starts }, lexicon }: NameIndex, { matches, weight }: Term): void {
    const percentOfWord = new Uint8Array(countOf(lexicon.texts));
    for (const { first, end, quality } of matches.toReversed()) percentOfWord.fill(100 * quality, first, end);
    const { sums, touched, count } = this;
    for (let next = 0; next < count; next++) {
      const spelling = touched[next]!;
      let best = 0;
      for (let at = starts[spelling]!, stop = starts[spelling + 1]!; at < stop; at++) {
        best = Math.max(best, percentOfWord[content[at]!]!);
      }
      sums[spelling]! += (weight * best) / 100;
    }
  }
}

export const tally = new Tally();

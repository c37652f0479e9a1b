import type { Advance } from '../import/progress';
import { lexiconOf, type Lexicon } from './lexicon';
import { numbered, type Packed } from './packed';
import type { KnownPlace } from './place';
import { weightOf } from './word-meanings';
import { wordsOf } from './words';

/** Names by word. A spelling is a place's name or one of its aliases, and spellings are in the order of their places. */
export interface NameIndex {
  lexicon: Lexicon;
  spellingsOfWord: Packed<Uint32Array>;
  wordsOfSpelling: Packed<Uint32Array>;
  placeOfSpelling: Uint32Array;
  /** The spellings of place `n` start at `firstSpellings[n]`. */
  firstSpellings: Uint32Array;
  weightOfSpelling: Float32Array;
}

function spellingsOf({ name, aliases, kind }: KnownPlace): string[][] {
  // A terminal is seldom called an airport on the map, and it is what a rider means by one.
  const others = kind === 'airport' ? [...(aliases ?? []), kind] : aliases;
  if (!others) return [wordsOf(name)];
  return [...new Map([name, ...others].map(wordsOf).map((words) => [words.join(), words])).values()];
}

/** From the words of each spelling to the spellings of each word. */
function inverted({ content, starts }: Packed<Uint32Array>, wordCount: number): Packed<Uint32Array> {
  const ofWord = { content: new Uint32Array(content.length), starts: new Uint32Array(wordCount + 1) };
  for (const word of content) ofWord.starts[word + 1]!++;
  for (let word = 0; word < wordCount; word++) ofWord.starts[word + 1]! += ofWord.starts[word]!;
  const next = ofWord.starts.slice();
  for (let spelling = 0; spelling < starts.length - 1; spelling++) {
    for (let at = starts[spelling]!; at < starts[spelling + 1]!; at++)
      ofWord.content[next[content[at]!]!++] = spelling;
  }
  return ofWord;
}

export function indexNames(places: readonly KnownPlace[], advance?: Advance): NameIndex {
  const seen = numbered<string>(String);
  const [content, starts, placeOfSpelling, weights]: [number[], number[], number[], number[]] = [
    [],
    [0],
    [],
    [],
  ];
  const firstSpellings = new Uint32Array(places.length);
  places.forEach((place, id) => {
    advance?.(id / places.length);
    firstSpellings[id] = placeOfSpelling.length;
    for (const words of spellingsOf(place)) {
      for (const word of words) content.push(seen.idOf(word));
      starts.push(content.length);
      placeOfSpelling.push(id);
      weights.push(words.reduce((sum, word) => sum + weightOf(word), 0));
    }
  });

  const { lexicon, idOf } = lexiconOf(seen.values);
  const sortedIds = seen.values.map((word) => idOf.get(word)!);
  const wordsOfSpelling = {
    content: new Uint32Array(content).map((seenAs) => sortedIds[seenAs]!),
    starts: new Uint32Array(starts),
  };
  return {
    lexicon,
    spellingsOfWord: inverted(wordsOfSpelling, sortedIds.length),
    wordsOfSpelling,
    placeOfSpelling: new Uint32Array(placeOfSpelling),
    firstSpellings,
    weightOfSpelling: new Float32Array(weights),
  };
}

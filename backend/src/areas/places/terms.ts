import { exactMatch, misspeltMatches, plainMatches, type Lexicon, type WordMatch } from './lexicon';
import { LIKENESS, type TypedWord } from './likeness';
import type { Mention } from './mentions';
import type { NameIndex } from './name-index';
import type { Query } from './read-query';
import { WEIGHT_OF_COMMON_WORD } from './word-meanings';
import { isNumber, spoken } from './words';

/** The words of an index that one typed word may stand for. */
export interface Term {
  weight: number;
  /** Best first. */
  matches: WordMatch[];
  spellingCount: number;
}

const SHORTEST_PART = 4;
const LONGEST_WORD = 40;
const GLUED_ARTICLE = /^(la|le|du|de)(?=....)/;

/** "lafayette" holds "fayette", and "saintlazare" holds "saint" and "lazare". */
function partsOf(lexicon: Lexicon, text: string): WordMatch[] {
  const parts: WordMatch[] = [];
  for (
    let length = SHORTEST_PART;
    length < Math.min(text.length, LONGEST_WORD) && !isNumber(text);
    length++
  ) {
    const share = length / text.length;
    parts.push(
      ...exactMatch(lexicon, text.slice(0, length), share),
      ...exactMatch(lexicon, text.slice(-length), share),
    );
  }
  return parts;
}

/** "lafayete" has a slip besides its missing space. */
function guessesAt(lexicon: Lexicon, word: TypedWord): WordMatch[] {
  const guesses = misspeltMatches(lexicon, word);
  const rest = word.text.replace(GLUED_ARTICLE, '');
  return guesses.length > 0 || rest === word.text
    ? guesses
    : misspeltMatches(lexicon, { ...word, ...spoken(rest) });
}

/** Rarest first. */
export function termsOf(
  { lexicon, spellingsOfWord }: NameIndex,
  query: Query,
  mentions: readonly Mention[],
): Term[] {
  const termOf = (weight: number, matches: WordMatch[]): Term => ({
    weight,
    matches: matches.sort((a, b) => b.quality - a.quality),
    spellingCount: matches.reduce(
      (sum, { first, end }) => sum + spellingsOfWord.starts[end]! - spellingsOfWord.starts[first]!,
      0,
    ),
  });
  const typedIds = query.words.flatMap(({ text }) => exactMatch(lexicon, text, 1)).map(({ first }) => first);
  const hasOnlySmallWords = query.weights.every((weight) => weight === 0);
  const words = query.words.flatMap((word, at) => {
    // "rue la" may be the start of "rue Lafayette".
    const weight = query.weights[at] || (word.isLast || hasOnlySmallWords ? WEIGHT_OF_COMMON_WORD : 0);
    if (weight === 0) return [];
    const mayBeNoName =
      isNumber(word.text) ||
      query.isDetail[at] ||
      mentions.some(({ piece, quality }) => quality === LIKENESS.same && piece.first <= at && at < piece.end);
    // In "rue de roue", the second word is not the first again.
    const guesses = guessesAt(lexicon, word).filter(({ first }) => !typedIds.includes(first));
    const matches = plainMatches(lexicon, word).concat(guesses, partsOf(lexicon, word.text));
    return termOf(mayBeNoName ? weight / 2 : weight, matches);
  });
  return [...words, ...query.joined.map((piece) => termOf(1, plainMatches(lexicon, piece)))]
    .filter(({ spellingCount }) => spellingCount > 0)
    .sort((a, b) => a.spellingCount - b.spellingCount);
}

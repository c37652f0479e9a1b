import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lexiconOf, misspeltMatches, plainMatches, wordAt } from './lexicon';
import { slipsBetween } from './likeness';
import { spoken } from './words';

const LETTERS = [...'bdlmr'];
const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 4, maxLength: 6 });

function oneSlipFrom(typed: string) {
  return [...`${typed} `].flatMap((letter, at) => {
    const [before, after] = [typed.slice(0, at), typed.slice(at + 1)];
    const changed = LETTERS.flatMap((other) => [other, other + letter]);
    return ['', ...changed]
      .map((middle) => before + middle + after)
      .concat(before + after.charAt(0) + letter + after.slice(1))
      .map((slipped) => slipped.trim());
  });
}

test('two words are one slip apart exactly when one edit or swap turns one into the other', () => {
  const pair = word.chain((typed) =>
    fc.tuple(fc.constant(typed), fc.oneof(word, fc.constantFrom(...oneSlipFrom(typed)))),
  );
  fc.assert(
    fc.property(pair, ([typed, other]) => {
      expect(slipsBetween(typed, other, 1) <= 1).toBe(oneSlipFrom(typed).includes(other));
    }),
  );
});

test("a lexicon's shortcuts lose no word that is one slip away", () => {
  fc.assert(
    fc.property(word, (text) => {
      const { lexicon } = lexiconOf(oneSlipFrom(text).filter(({ length }) => length >= 4));
      const typed = { ...spoken(text), isLast: false };
      const matches = [...plainMatches(lexicon, typed), ...misspeltMatches(lexicon, typed)];
      const missed = [...lexicon.letters.keys()].filter(
        (id) => !matches.some(({ first, end }) => first <= id && id < end),
      );
      expect(missed.map((id) => wordAt(lexicon, id).text)).toEqual([]);
    }),
  );
});

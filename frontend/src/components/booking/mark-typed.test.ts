import { markTyped } from './mark-typed';

const shown = (name: string, query: string) =>
  markTyped(name, query)
    .map(({ text, typed }) => (typed ? `[${text}]` : text))
    .join('');

test.each([
  ['Gare de Lyon', 'lyon ga', '[Ga]re de [Lyon]'],
  ['Aéroport Blaise-Diagne', 'AERO diag', '[Aéro]port Blaise-[Diag]ne'],
  ['Marche Sandaga', 'marché', '[Marche] Sandaga'],
  ['Gare de Lyon', 'are', 'Gare de Lyon'],
  ['🚉 Gare (Nord)', '(no', '🚉 Gare ([No]rd)'],
])('%s, typed as "%s"', (name, query, expected) => {
  expect(shown(name, query)).toBe(expected);
});

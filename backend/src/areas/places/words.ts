const PLAIN_LETTERS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ħ: 'h', ø: 'o', ł: 'l', ı: 'i' };

/** Each group's words stand for one another. */
const SYNONYM_GROUPS = [
  'st saint sint',
  'st street',
  'ste sainte',
  'bd bld blvd boulevard',
  'av ave avenue avenida',
  'pl place',
  'rte route',
  'fbg faubourg',
  'airport aeroport aeroporto luchthaven',
  'gare station estacao',
  'hospital hopital ziekenhuis',
  'university universite universiteit universidade',
  'market marche mercado',
  'stadium stade stadion estadio',
].map((group) => group.split(' '));

/** Articles and links, which people leave out or get wrong. */
const SMALL_WORDS = new Set(
  'a au aux d da das de des do dos du el en et het l la le les of the van'.split(' '),
);

/** Lower-case words and numbers, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæßħøłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return folded.match(/\p{L}+|\p{N}+/gu) ?? [];
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return wordsOf(name).join(' ');
}

export function synonymsOf(word: string): string[] {
  return SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
}

export function isSmallWord(word: string): boolean {
  return SMALL_WORDS.has(word);
}

export function isNumber(word: string): boolean {
  return /^\p{N}/u.test(word);
}

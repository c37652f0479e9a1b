/** Letters that Unicode does not decompose, and Arabic letters that writers use for one another. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ œ: 'oe', æ: 'ae', ß: 'ss', ħ: 'h', ø: 'o', ł: 'l', ı: 'i' },
  ...{ ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ڨ: 'ق', ڤ: 'ق', گ: 'ق', ٱ: 'ا' },
};
const UNPLAIN_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Accents, Arabic vowels and the tatweel, which only stretches a word. */
const MARKS = /[\p{M}\u0640]/gu;
const NEEDS_FOLDING = /[^ -~]/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_ARTICLE = /(?<!\p{L})ال(?=\p{L})/gu;

/** Lower-case words and numbers, without accents, punctuation or the Arabic article. */
export function wordsOf(text: string): string[] {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(UNPLAIN_LETTER, (letter) => PLAIN_LETTERS[letter]!)
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_ARTICLE, '');
  return folded.match(/\p{L}+|\d+/gu) ?? [];
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return wordsOf(name).join(' ');
}

export function isNumber(word: string): boolean {
  return word.charCodeAt(0) <= '9'.charCodeAt(0);
}

/** In order. They follow French, which is also how Arabic and West African names are written on these maps. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/sc?h/g, 'ch'],
  [/(?<!c)h/g, ''],
  [/y/g, 'i'],
  [/c(?=[ei])|z/g, 's'],
  [/c?qu?|ck|c(?!h)/g, 'k'],
  [/gu(?=[ei])/g, 'g'],
  [/dj/g, 'j'],
  [/ou|w/g, 'u'],
  [/e?au/g, 'o'],
  [/[ae]i/g, 'e'],
  [/[ae][mn](?=[^aeioumn])/g, 'an'],
  [/(\D)\1/g, '$1'],
  [/(?<=...)(e?[dt]?s|[dtxe]|[dt]e)$/, ''],
];

/** A word with its sound, which most of its misspellings share: Ouakam and Wakam, Choisy and Choisi. */
export interface Word {
  text: string;
  sound: string;
}

export function spoken(text: string): Word {
  return { text, sound: SOUND_RULES.reduce((sound, [from, to]) => sound.replace(from, to), text) };
}

interface TextPart {
  text: string;
  typed: boolean;
}

const WORD = /[\p{L}\p{N}]+/gu;

/** Lower case without accents, one letter for each of the text's, so that positions carry over. */
function plain(text: string): string {
  return text.replace(/[\s\S]/g, (letter) => letter.toLowerCase().normalize('NFD').charAt(0));
}

/** Cuts a name into the starts of words that the rider typed, in any order, and the rest. */
export function markTyped(name: string, query: string): TextPart[] {
  const typedWords = plain(query).match(WORD) ?? [];
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: word, index } of plain(name).matchAll(WORD)) {
    const length = Math.max(0, ...typedWords.map((typed) => (word.startsWith(typed) ? typed.length : 0)));
    if (length === 0) continue;
    parts.push({ text: name.slice(done, index), typed: false });
    done = index + length;
    parts.push({ text: name.slice(index, done), typed: true });
  }
  return [...parts, { text: name.slice(done), typed: false }].filter(({ text }) => text !== '');
}

import { messagesIn } from './catalogue';

function flattened(messages: object, path = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value] as [string, string]]
      : flattened(value, `${path}${key}.`),
  );
}

function blanksByKey(messages: object) {
  const blanksOf = (text: string) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
  return Object.fromEntries(flattened(messages).map(([key, text]) => [key, text.trim() && blanksOf(text)]));
}

test('every text is there in both languages, with the same blanks to fill', () => {
  const english = blanksByKey(messagesIn('en'));
  expect(blanksByKey(messagesIn('fr'))).toEqual(english);
  expect(Object.values(english)).not.toContain('');
});

test('French never breaks a line before a colon or a question mark', () => {
  expect(flattened(messagesIn('fr')).filter(([, text]) => / [:?!;]/.test(text))).toEqual([]);
});

test('plurals are right without a native Intl.PluralRules, as on Hermes', async () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    const { i18n } = await import('./i18n');
    const friends = (lng: string) => [0, 1, 2].map((count) => i18n.t('referral.friends', { count, lng }));
    expect(friends('fr')).toEqual(['0 ami', '1 ami', '2 amis']);
    expect(friends('en')).toEqual(['0 friends', '1 friend', '2 friends']);
  } finally {
    Object.assign(Intl, { PluralRules });
  }
});

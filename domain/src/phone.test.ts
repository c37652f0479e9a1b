import { expect, test } from 'vitest';
import cases from '../test/phones.json';
import { readMobileNumber } from './phone';

test.each(cases)('$country: $note', ({ country, typed, e164 }) => {
  expect(readMobileNumber(typed, country)?.e164 ?? null).toBe(e164);
});

import { t } from 'i18next';
import { z } from 'zod';
import { typedNumber } from '../i18n/format';

function describe(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return t('problems.required');
  if (issue.code === 'too_small') {
    if (issue.origin !== 'number')
      return t(issue.origin === 'array' ? 'problems.chooseOne' : 'problems.required');
    return t(issue.inclusive ? 'problems.atLeast' : 'problems.above', {
      value: typedNumber(Number(issue.minimum)),
    });
  }
  if (issue.code === 'too_big') {
    const value = typedNumber(Number(issue.maximum));
    return t(issue.origin === 'number' ? 'problems.atMost' : 'problems.tooLong', { value });
  }
  return t(issue.code === 'invalid_type' && issue.expected === 'int' ? 'problems.whole' : 'problems.invalid');
}

// This must run before any schema is made: zod would otherwise try `new Function`, which the page's policy forbids.
z.config({ jitless: true, customError: describe });

import { Refusal } from '@ride-hailing/domain/refusal';
import { t } from 'i18next';
import { typedNumber } from '../i18n/format';
import { REASONS } from './server-reasons';

export function explainFailure(error: unknown): string {
  if (!(error instanceof Refusal)) return t('problems.noAnswer');
  if (error.code === 'UNAUTHENTICATED') return t('problems.token');
  if (error.code === 'NOT_FOUND') return t('problems.notFound');
  if (error.status >= 500) return t('problems.server');
  for (const [pattern, problem] of REASONS) {
    const match = pattern.exec(error.message);
    if (match)
      return t(`problems.${problem}`, { value: Number(match[1]) ? typedNumber(Number(match[1])) : match[1] });
  }
  return error.message;
}

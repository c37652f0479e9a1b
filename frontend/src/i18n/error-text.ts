import { formatDuration } from '@ride-hailing/domain/duration-format';
import { ApiError } from '../services/api-error';
import { i18n } from './i18n';
import { en, type ErrorCode } from './messages/errors';

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(en, code);
}

/** What to tell the user about a code, or about anything thrown that has a `code`. */
export function errorText(error: unknown): string {
  const waitS = error instanceof ApiError && error.code === 'TOO_MANY_REQUESTS' && error.details.retryInS;
  if (waitS) return i18n.t('auth.tryAgainIn', { duration: formatDuration(60 * Math.ceil(waitS / 60)) });
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return i18n.t(`errors.${isErrorCode(code) ? code : 'UNKNOWN'}`);
}

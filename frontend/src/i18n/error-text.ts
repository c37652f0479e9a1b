import { i18n } from './i18n';
import { en, type ErrorCode } from './messages/errors';

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(en, code);
}

/** What to tell the user about a code, or about anything thrown that has a `code`. */
export function errorText(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return i18n.t(`errors.${isErrorCode(code) ? code : 'UNKNOWN'}`);
}

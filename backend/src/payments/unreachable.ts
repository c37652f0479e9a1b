const NETWORK_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_|EHOST|ENET|UND_ERR_)/;

/** Whether an error, or one that caused it, is Node's word for a connection that failed or timed out. */
export function isUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { name, message, code = '', cause } = error as NodeJS.ErrnoException;
  if (name === 'TimeoutError' || name === 'AbortError' || message === 'fetch failed') return true;
  return NETWORK_CODE.test(code) || isUnreachable(cause);
}

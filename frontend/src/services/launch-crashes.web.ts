/** Sentry would double the first download, so a browser loads it only once the server has named a DSN. */
export function rememberDsn(): void {}

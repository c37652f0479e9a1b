export interface Query {
  text: string;
  values?: unknown[];
  /** Lets the database keep the statement's plan. */
  name?: string;
  /** Rows come as objects unless this is set. */
  rowMode?: 'array';
}

export type RunQuery = (query: Query) => Promise<unknown[]>;

/** Runs queries in the order sent, whether or not each is awaited. */
export interface Connection {
  query: RunQuery;
  release(): void;
}

/** PostgreSQL, embedded or on a server. */
export interface ConnectionPool {
  acquire(): Promise<Connection>;
  /** Whether every query sent reaches the database, so that COMMIT can follow writes without waiting for them. */
  pipelined: boolean;
  /** Whether every `acquire` gives the same session. */
  hasOneSession?: boolean;
  /** Whether it is serving someone, which shows that it is up without waiting behind them. */
  isAtWork?(): boolean;
  close(): Promise<void>;
}

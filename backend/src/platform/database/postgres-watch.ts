import pg from 'pg';

const CHECK_PAUSE_MS = 500;
const PROBE_TIMEOUT_MS = 1500;

export interface PostgresWatch {
  isSilent(): boolean;
  /** Call when a query is sent, and what it returns when it is answered. */
  expectAnswer(): () => void;
  stop(): void;
}

/** Any answer, even a refusal, shows that the server is there. */
async function answers(url: string): Promise<boolean> {
  const probe = new pg.Client({ connectionString: url, connectionTimeoutMillis: PROBE_TIMEOUT_MS });
  probe.on('error', () => undefined);
  try {
    await probe.connect();
    void probe.end();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  }
}

/**
 * A server that vanishes without closing its connections leaves queries waiting for minutes. A time limit would also
 * end slow queries, so when answers stop coming this asks whether the server still takes a connection.
 */
export function watchPostgres(url: string, onSilence: () => void): PostgresWatch {
  let [awaited, isSilent, isProbing, isStuck] = [0, false, false, false];

  const timer = setInterval(async () => {
    const isSuspect = isSilent || (isStuck && awaited > 0);
    isStuck = awaited > 0;
    if (!isSuspect || isProbing) return;
    isProbing = true;
    isSilent = !(await answers(url)) && (isSilent || isStuck);
    isProbing = false;
    if (isSilent) onSilence();
  }, CHECK_PAUSE_MS).unref();

  function noteAnswer(): void {
    awaited--;
    isStuck = false;
  }
  return {
    isSilent: () => isSilent,
    expectAnswer() {
      awaited++;
      return noteAnswer;
    },
    stop: () => clearInterval(timer),
  };
}

import { startServer } from '../../backend/test/server';

/** What a browser test needs of the backend, which runs in the test's own process. */
export interface Service {
  url: string;
  opsToken: string;
  /** The code last texted to a number. */
  codeSentTo: (phoneNumber: string) => string | undefined;
  /** Moves the server's clock, which otherwise stands still, and runs what falls due. */
  advance: (durationMs: number) => Promise<void>;
  close: () => Promise<void>;
}

export function startService(): Promise<Service> {
  return startServer();
}

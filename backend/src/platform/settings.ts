/** How the operator runs the command on this server's data. */
export interface CommandLine {
  program: string;
  isDemo: boolean;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  redisUrl?: string;
  authSecret: string;
  opsToken: string;
  /** Without it, the address that the server listens on. */
  publicUrl?: string;
  smsWebhookUrl?: string;
  smsHourlyLimit: number;
  smsOnArrival?: boolean;
  pushWebhookUrl?: string;
  cardVault?: string;
  trustProxy: boolean;
  sentryDsn?: string;
  /** Absent where nothing can be imported. */
  commandLine?: CommandLine;
}

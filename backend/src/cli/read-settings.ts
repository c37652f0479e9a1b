import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { placeholdersIn } from '../accounts/sms';
import { claimFolder, SECRET_FILES } from '../platform/data-folder';
import type { Settings } from '../platform/settings';
import { StartError } from '../platform/start-error';

const WholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const WebAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const Switch = z.enum(['0', '1']).default('0');
const Secret = z.string().min(16, 'must be at least 16 characters');

const Environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: WholeNumber.pipe(z.number().max(65_535)).default(3000),
  DATA_DIR: z.string().default(envPaths('ride-hailing', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  REDIS_URL: z
    .string()
    .regex(/^rediss?:\/\//, 'must start with redis://')
    .optional(),
  AUTH_SECRET: Secret.optional(),
  OPS_TOKEN: Secret.optional(),
  PUBLIC_URL: WebAddress.optional(),
  SMS_WEBHOOK_URL: WebAddress.refine(
    (url) => placeholdersIn(url) !== 1,
    'must hold both {to} and {text}, or neither',
  ).optional(),
  SMS_HOURLY_LIMIT: WholeNumber.pipe(z.number().min(1)).default(2000),
  SMS_ON_ARRIVAL: Switch,
  PUSH_WEBHOOK_URL: WebAddress.optional(),
  CARD_VAULT: z.string().optional(),
  TRUST_PROXY: Switch,
  SENTRY_DSN: WebAddress.optional(),
});

const NEEDED_WITH_REDIS = ['DATABASE_URL', 'AUTH_SECRET', 'OPS_TOKEN'] as const;

function readEnvironment(given: NodeJS.ProcessEnv): z.output<typeof Environment> {
  const { data, error } = Environment.safeParse(
    Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
  );
  if (error)
    throw new StartError(
      error.issues.map(({ path: [name], message }) => `${String(name)}: ${message}`).join('\n'),
    );
  const missing = NEEDED_WITH_REDIS.filter((name) => data[name] === undefined);
  if (data.REDIS_URL && missing.length > 0)
    throw new StartError(`REDIS_URL: also needs ${missing.join(', ')}, the same on every node`);
  return data;
}

/** The demo has a folder of its own, and none of the real service's database, signing secret or addresses. */
export function environmentFor(isDemo: boolean): z.output<typeof Environment> {
  const { PORT, DATA_DIR, OPS_TOKEN } = process.env;
  const env = readEnvironment(isDemo ? { PORT, DATA_DIR, OPS_TOKEN } : process.env);
  return { ...env, DATA_DIR: path.resolve(env.DATA_DIR, isDemo ? 'demo' : '') };
}

export function dataFolder(isDemo: boolean): string {
  const folder = environmentFor(isDemo).DATA_DIR;
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    claimFolder(folder, isDemo);
  } catch (error) {
    throw new StartError(`DATA_DIR: ${(error as Error).message}`);
  }
  return folder;
}

function keptSecret(file: string): string {
  if (!fs.existsSync(file))
    fs.writeFileSync(file, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
  const { data } = Secret.safeParse(fs.readFileSync(file, 'utf8').trim());
  if (!data) throw new StartError(`${file} is damaged. Delete it to get a new secret.`);
  return data;
}

export function readSettings(isDemo: boolean): Settings {
  const env = environmentFor(isDemo);
  const dataDir = dataFolder(isDemo);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    authSecret: env.AUTH_SECRET ?? keptSecret(path.join(dataDir, SECRET_FILES.authSecret)),
    opsToken: env.OPS_TOKEN ?? keptSecret(path.join(dataDir, SECRET_FILES.opsToken)),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smsWebhookUrl: env.SMS_WEBHOOK_URL,
    smsHourlyLimit: env.SMS_HOURLY_LIMIT,
    smsOnArrival: env.SMS_ON_ARRIVAL === '1',
    pushWebhookUrl: env.PUSH_WEBHOOK_URL,
    cardVault: env.CARD_VAULT,
    trustProxy: env.TRUST_PROXY === '1',
    sentryDsn: env.SENTRY_DSN,
  };
}

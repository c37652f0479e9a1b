import type { CodeSent, SignedIn } from '@ride-hailing/domain/api/accounts';
import type { Offer } from '@ride-hailing/domain/api/drivers';
import type { Point } from '@ride-hailing/domain/geo';
import { create, type AxiosInstance } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';

const ROOT = path.join(__dirname, '../../..');
const HEALTH_CHECKS = 600;
const HEALTH_PAUSE_MS = 100;

export interface RealBackend {
  url: string;
  ready: Promise<void>;
  stop: () => Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** `ride-hailing demo --memory --drivers 0` in a process of its own. */
export async function startBackend(): Promise<RealBackend> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
  const command = ['--import', 'tsx', 'backend/src/cli/main.ts', 'demo', '--memory', '--drivers', '0'];
  const child = spawn(process.execPath, command, {
    cwd: ROOT,
    env: { NODE_ENV: 'test', PATH: process.env.PATH, PORT: String(port), DATA_DIR: dataDir },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function becomeReady(): Promise<void> {
    for (let check = 0; check < HEALTH_CHECKS && child.exitCode === null; check++) {
      if (
        await clientOf(url)
          .get('/health')
          .catch(() => false)
      )
        return;
      await pause(HEALTH_PAUSE_MS);
    }
    throw new Error('The backend did not start.');
  }

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }

  return { url, ready: becomeReady(), stop };
}

function clientOf(url: string, token?: string): AxiosInstance {
  return create({ baseURL: url, proxy: false, headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

export interface ApiDriver {
  http: AxiosInstance;
  /** Waits for the first offer and accepts it. */
  accept: () => Promise<string>;
  leave: () => void;
}

/** The demo's verified driver, online and parked, as a plain client of the API. */
export async function driverAt(url: string, point: Point): Promise<ApiDriver> {
  const guest = clientOf(url);
  const { driverPhone: phone } = (await guest.get('/config')).data.demo;
  const { demoCode: code } = (await guest.post<CodeSent>('/auth/otp/request', { countryCode: 'FR', phone }))
    .data;
  const { accessToken: token } = (await guest.post<SignedIn>('/auth/otp/verify', { phone, code })).data;

  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  const offered = new Promise<Offer>((resolve) => socket.once('ride:request', resolve));
  await socket.emitWithAck('driver:online', {
    online: true,
    location: { ...point, heading: 0, ts: Date.now() },
  });
  return {
    http: clientOf(url, token),
    accept: async () =>
      (await socket.emitWithAck('request:accept', { offerId: (await offered).offerId })).ride.id,
    leave: () => void socket.close(),
  };
}

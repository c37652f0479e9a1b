import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/checks/free-port.mjs';
import { call } from '../../test/people';
import { startServer } from '../../test/server';
import { smsWebhook } from './sms';

const FAKE_CENTRE = '/usr/lib/kannel/test/fakesmsc';

/** Starts one of Kannel's programs. The result waits for a line of its log. */
function start(program: string, ...args: string[]) {
  const child = spawn(program, args, { stdio: ['pipe', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  onTestFinished(async () => void (child.kill('SIGKILL'), await exited));
  const lines = createInterface(child.stderr)[Symbol.asyncIterator]();
  return async (wanted: RegExp) => {
    for (let line = await lines.next(); !line.done; line = await lines.next())
      if (wanted.test(line.value)) return line.value;
    throw new Error(`${program} stopped before ${wanted}.`);
  };
}

test.runIf(process.env.CI || existsSync(FAKE_CENTRE))(
  "a code goes through Kannel's own GET, and signs in",
  async () => {
    const ports = new Set<number>();
    while (ports.size < 4) ports.add(await freePort());
    const [admin, boxes, centre, send] = ports;
    const folder = await mkdtemp(join(tmpdir(), 'kannel-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const settings = join(folder, 'kannel.conf');
    const groups = [
      `core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = test\nsmsbox-port = ${boxes}\nsmsbox-interface = 127.0.0.1`,
      `smsc\nsmsc = fake\nport = ${centre}\nconnect-allow-ip = 127.0.0.1`,
      `smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${send}\nsendsms-interface = 127.0.0.1\nglobal-sender = 100`,
      'sendsms-user\nusername = rides\npassword = secret',
    ];
    await writeFile(settings, groups.map((group) => `group = ${group}\n`).join('\n'));

    await start('/usr/sbin/bearerbox', settings)(/Start-up done/);
    // Its threads open their ports after that line.
    for (const port of [boxes!, centre!])
      await vi.waitFor(() => once(connect(port, '127.0.0.1').end(), 'connect'), 30_000);
    await start('/usr/sbin/smsbox', settings)(/Connected to bearerbox/);
    const heardByPhone = start(
      FAKE_CENTRE,
      '-H',
      '127.0.0.1',
      '-r',
      String(centre),
      '-m',
      '0',
      '1 2 text idle',
    );

    const address = `http://127.0.0.1:${send}/cgi-bin/sendsms?username=rides&password=secret&charset=UTF-8&to={to}&text={text}`;
    const server = await startServer({ sendSms: smsWebhook(address) });
    onTestFinished(() => server.close());
    const { phone } = (
      await call(server, null, 'POST', '/auth/otp/request', { countryCode: 'SN', phone: '77 123 45 67' })
    ).body;
    const text = await heardByPhone(/Got message/);
    expect(text).toMatch(/<100 \+221771234567 text Votre code de connexion.: \d{6}>/);
    const signedIn = await call(server, null, 'POST', '/auth/otp/verify', {
      phone,
      code: /(\d{6})>/.exec(text)![1],
    });
    expect(signedIn.body.user.phone).toBe('+221771234567');
  },
);

import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { useSession } from '../store/session';
import { RIDER } from '../testing/samples';
import { reportCrash, startCrashReports } from './crash-reports';

// It would ask Metro for the stack's source lines.
jest.mock('react-native/Libraries/Core/Devtools/symbolicateStackTrace', () => ({
  default: async () => undefined,
}));

/** With no native half the SDK sends through fetch, which jest-expo stubs. */
async function postThroughNode(url: unknown, options?: RequestInit): Promise<Response> {
  const [reply] = await once(
    request(String(url), { method: 'POST', agent: false }).end(options?.body),
    'response',
  );
  reply.resume();
  return { status: reply.statusCode, headers: { get: () => null } } as unknown as Response;
}

test('a crash waits for the DSN, and reaches Sentry with the user id and no phone number', async () => {
  // The SDK starts timers that would outlive the test.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const receiver = createServer().listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(postThroughNode);
  useSession.setState({ user: RIDER });

  reportCrash(new Error(`Could not call ${RIDER.phone} or 06 98 76 54 32`));
  startCrashReports(`http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`);

  const [incoming, response] = await once(receiver, 'request');
  const envelope = await text(incoming);
  response.end();
  receiver.close();
  await (await import('@sentry/react-native')).close();

  const event = JSON.parse(envelope.split('\n')[2]!);
  expect(event.user).toEqual({ id: RIDER.id });
  expect(event.exception.values[0].value).toBe('Could not call [number] or [number]');
  expect(event.breadcrumbs).toBeUndefined();
  expect(event.sdk.settings.infer_ip).toBe('never');
  expect(envelope).not.toMatch(/612345678|Awa/);
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

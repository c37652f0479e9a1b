import { fork } from 'node:child_process';
import path from 'node:path';
import type { CardVault } from '../../src/payments/card-vault';
import { testVault } from '../../src/payments/test-vault';

/** Starts the test bank in its own process. `isLost` decides whether a vault call, or its answer, goes missing. */
export function startRemoteBank(isLost: () => boolean) {
  const child = fork(path.join(import.meta.dirname, 'bank-process.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const waiting = new Map();
  let calls = 0;
  child.on('message', ({ id, answer, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    return error ? reject(error) : resolve(answer);
  });

  function ask(method: string, ...given: unknown[]) {
    return new Promise((resolve, reject) => {
      waiting.set(++calls, { resolve, reject });
      child.send({ id: calls, method, given });
    });
  }
  const overBadLink =
    (method: string) =>
    async (...given: unknown[]) => {
      if (isLost()) throw new TypeError('fetch failed');
      const answer = await ask(method, ...given);
      if (isLost()) throw new TypeError('fetch failed');
      return answer;
    };
  const methods = Object.keys(testVault).filter((name) => typeof testVault[name] === 'function');
  const vault = Object.fromEntries(methods.map((method) => [method, overBadLink(method)])) as CardVault;
  return { vault, ask, stop: () => void child.kill() };
}

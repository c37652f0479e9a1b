import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Runs the demo and, once it has given its address, a second process. When either ends, so does the other.
 * @param {string[]} demoArguments For Node.
 * @param {(url: string) => import('node:child_process').ChildProcess} startSecond
 * @returns {Promise<number>} The exit code of the first to end.
 */
export async function runBeside(demoArguments, startSecond) {
  const demo = spawn(process.execPath, demoArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const running = [];
  let firstCode;
  const stopAll = () => running.forEach(({ child }) => child.kill());
  const keep = (child) => {
    const ended = once(child, 'close').then(([code]) => {
      firstCode ??= code ?? 0;
      stopAll();
    });
    running.push({ child, ended });
  };

  keep(demo);
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  for await (const line of createInterface(demo.stdout)) {
    console.log(line);
    const url = /(http:\S+)\/app\b/.exec(line)?.[1];
    if (url && running.length === 1) keep(startSecond(url));
  }
  await Promise.all(running.map(({ ended }) => ended));
  process.off('SIGINT', stopAll).off('SIGTERM', stopAll);
  return firstCode;
}

import { createRequire } from 'node:module';
import type { BrowserContext, Page } from '@playwright/test';
import type * as Settling from '../../frontend/src/components/kit/settling-time';

const { SETTLING_MS }: typeof Settling = createRequire(import.meta.url)(
  '../../frontend/src/components/kit/settling-time',
);

/** The app's new controls ignore taps for a moment. This ends that moment at once, unless a test holds it. */
export async function takeOverSettling(context: BrowserContext): Promise<void> {
  await context.addInitScript(`{
    const setTimer = window.setTimeout;
    const [clearTimer, held] = [window.clearTimeout, new Map()];
    let isHeld = false;
    window.setTimeout = (run, ms, ...rest) => {
      if (ms !== ${SETTLING_MS}) return setTimer(run, ms, ...rest);
      const id = setTimer(isHeld ? () => undefined : run);
      if (isHeld) held.set(id, run);
      return id;
    };
    window.clearTimeout = (id) => held.delete(id) || clearTimer(id);
    window.holdSettling = (hold) => {
      isHeld = hold;
      held.forEach((run) => run());
      held.clear();
    };
  }`);
}

/** Controls that appear during `steps` stay in their first moment, however slow the machine. */
export async function whileSettling(page: Page, steps: () => Promise<void>): Promise<void> {
  await page.evaluate('holdSettling(true)');
  await steps();
  await page.evaluate('holdSettling(false)');
}

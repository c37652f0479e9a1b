import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const BLOCKING_IMPACTS = new Set(['serious', 'critical']);
/** The builder would send axe's megabyte of source again for every screen, which costs more than the check. */
const NO_SOURCE = 'void 0';

/** Fails on whatever axe finds serious or critical on the page as it stands. Soft, so one walk reports every screen. */
export async function expectAccessible(page: Page, screenName: string): Promise<void> {
  // Text that is still fading in has less contrast than it will have.
  await expect
    .soft(async () => {
      const hasAxe = await page.evaluate(() => 'axe' in globalThis);
      const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? NO_SOURCE : undefined })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const findings = violations
        .filter(({ impact }) => BLOCKING_IMPACTS.has(impact ?? ''))
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
        );
      expect(findings, `axe on ${screenName}`).toEqual([]);
    })
    .toPass({ timeout: 30_000, intervals: [500] });
}

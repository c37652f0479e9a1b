import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { CardVault } from '../../backend/src/payments/card-vault';
import { newPhoneContext, Phone, type PhoneOptions } from './phone';
import { startService, type Service } from './service';
import { Watchdog } from './watchdog';

interface Fixtures {
  /** The test vault with its card sheet, unless set. */
  vault: CardVault | undefined;
  /** A fresh backend for this test alone. */
  service: Service;
  watchdog: Watchdog;
  /** Opens the app on a new phone, from the service or from a proxy in front of it. */
  openPhone: (options: PhoneOptions, address?: string) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  vault: [undefined, { option: true }],

  service: async ({ vault }, provide) => {
    const service = await startService({ vault });
    await provide(service);
    await service.close();
  },

  // It needs the service so that it gives its verdict before the service closes under open pages.
  watchdog: [
    async ({ service: _service, context }, provide): Promise<void> => {
      const watchdog = new Watchdog();
      watchdog.watch(context);
      await provide(watchdog);
      expect(watchdog.complaints()).toEqual([]);
    },
    { auto: true },
  ],

  openPhone: async ({ browser, service, watchdog }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options, address = service.url) => {
      const context = await newPhoneContext(browser, options);
      contexts.push(context);
      watchdog.watch(context);
      const page = await context.newPage();
      await page.goto(`${address}/app`);
      return new Phone(page, (phoneNumber) => service.codeSentTo(phoneNumber), options.locale);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

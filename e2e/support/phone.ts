import { createRequire } from 'node:module';
import { expect, type Browser, type BrowserContext, type Locator, type Page } from '@playwright/test';
import type { Point } from '@ride-hailing/domain/geo';
import type * as Catalogue from '../../frontend/src/i18n/catalogue';
import { takeOverSettling, whileSettling } from './settling';

// The app's sources are CommonJS to Node, which cannot see their named exports.
const { messagesIn }: typeof Catalogue = createRequire(import.meta.url)('../../frontend/src/i18n/catalogue');

export interface PhoneOptions {
  /** Where its location sensor says it is; null refuses location access. */
  at: Point | null;
  /** English unless it starts with `fr`. */
  locale?: string;
  size?: { width: number; height: number };
  pixelRatio?: number;
}

/** The code last texted to a number. */
type Inbox = (phoneNumber: string) => string | undefined;

function coordinatesOf({ lat, lng }: Point): { latitude: number; longitude: number; accuracy: number } {
  return { latitude: lat, longitude: lng, accuracy: 4 };
}

export async function newPhoneContext(browser: Browser, options: PhoneOptions): Promise<BrowserContext> {
  const { at, locale = 'en-GB', size = { width: 390, height: 844 } } = options;
  const context = await browser.newContext({
    locale,
    viewport: size,
    deviceScaleFactor: options.pixelRatio,
    hasTouch: true,
    // Maps are drawn in software here, and a gliding car would take the processor from the test.
    reducedMotion: 'reduce',
    geolocation: at ? coordinatesOf(at) : undefined,
    permissions: ['clipboard-read', 'clipboard-write', ...(at ? ['geolocation'] : [])],
  });
  await takeOverSettling(context);
  return context;
}

/** The app in a browser of its own, used as a person would: by what the screen says. */
export class Phone {
  /** The app's texts in this phone's language. */
  readonly words: Catalogue.Messages;

  constructor(
    readonly page: Page,
    private readonly inbox: Inbox,
    locale = 'en',
  ) {
    this.words = messagesIn(locale.startsWith('fr') ? 'fr' : 'en');
  }

  control(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    return this.control(name, role).first().click();
  }

  /** Taps a control, and then `next` in the instant that it takes its place, as the second half of a double tap would. */
  async doubleTap(first: Locator, next: Locator): Promise<void> {
    await first.click({ trial: true });
    await whileSettling(this.page, async () => {
      await first.click();
      await next.waitFor();
      await next.tap({ force: true });
    });
  }

  type(label: string, text: string): Promise<void> {
    return this.control(label, 'textbox').fill(text);
  }

  /** Screens under the top one stay in the page, hidden, so only what is visible counts. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async sees(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  moveTo(point: Point): Promise<void> {
    return this.page.context().setGeolocation(coordinatesOf(point));
  }

  /** Opens the app after the server's clock has jumped, and waits until the app has been told the time. */
  async reopenAt(address: string): Promise<void> {
    const resynced = this.page.waitForResponse(/\/rides\/active/);
    await this.page.goto(address, { waitUntil: 'commit' });
    await (await resynced).finished();
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Takes a number in E.164. */
  async signIn(phoneNumber: string): Promise<void> {
    await this.type(this.words.auth.phone, phoneNumber);
    await this.tap(this.words.common.continue);
    await this.sees(this.words.auth.code.title);
    await expect.poll(() => this.inbox(phoneNumber)).toBeDefined();
    await this.type(this.words.auth.code.label, this.inbox(phoneNumber)!);
  }

  async signUp(phoneNumber: string, firstName: string, referralCode = ''): Promise<void> {
    await this.signIn(phoneNumber);
    await this.type(this.words.auth.profile.firstName, firstName);
    await this.type(this.words.auth.profile.referralCode, referralCode);
    await this.tap(this.words.common.continue);
    await expect(this.control(this.words.common.tabs.account, 'tab')).toBeVisible();
  }

  /** From a verified driver's first sign-in to waiting for requests. */
  async goOnline(): Promise<void> {
    await this.tap(this.words.common.tabs.account, 'tab');
    await this.tap(this.words.account.driverMode, 'switch');
    await this.tap(this.words.driver.home.goOnline, 'switch');
    await this.sees(this.words.driver.home.online);
  }

  /** From Home to Fare options, by the first place found under this name. */
  async chooseDestination(name: string): Promise<void> {
    await this.tap(this.words.booking.whereTo);
    await this.type(this.words.booking.destination, name);
    await this.page.getByRole('button', { name }).first().click();
    const [pinCheck, request] = [
      this.control(this.words.booking.pin.destination),
      this.control(this.words.booking.fares.request),
    ];
    await expect(pinCheck.or(request)).toBeVisible();
    if (await pinCheck.isVisible()) await pinCheck.click();
  }
}

import { expect, type Browser, type BrowserContext, type Locator, type Page } from '@playwright/test';
import type { Point } from '@ride-hailing/domain/geo';

export interface PhoneOptions {
  /** Where its location sensor says it is; null refuses location access. */
  at: Point | null;
  /** The steps below read English. */
  locale?: string;
  size?: { width: number; height: number };
}

/** The code last texted to a number. */
export type Inbox = (phoneNumber: string) => string | undefined;

function coordinatesOf({ lat, lng }: Point): { latitude: number; longitude: number; accuracy: number } {
  return { latitude: lat, longitude: lng, accuracy: 4 };
}

export function newPhoneContext(browser: Browser, options: PhoneOptions): Promise<BrowserContext> {
  const { at, locale = 'en-GB', size = { width: 390, height: 844 } } = options;
  return browser.newContext({
    locale,
    viewport: size,
    hasTouch: true,
    // Maps are drawn in software here, and a gliding car would take the processor from the test.
    reducedMotion: 'reduce',
    geolocation: at ? coordinatesOf(at) : undefined,
    permissions: ['clipboard-read', 'clipboard-write', ...(at ? ['geolocation'] : [])],
  });
}

/** The app in a browser of its own, used as a person would: by what the screen says. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly inbox: Inbox,
  ) {}

  control(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    return this.control(name, role).first().click();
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

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Takes a number in E.164. */
  async signIn(phoneNumber: string): Promise<void> {
    await this.type('Phone number', phoneNumber);
    await this.tap('Continue');
    await this.sees('Enter your code');
    await expect.poll(() => this.inbox(phoneNumber)).toBeDefined();
    await this.type('6-digit code', this.inbox(phoneNumber)!);
  }

  async signUp(phoneNumber: string, firstName: string, referralCode = ''): Promise<void> {
    await this.signIn(phoneNumber);
    await this.type('First name', firstName);
    await this.type('Referral code (optional)', referralCode);
    await this.tap('Continue');
    await expect(this.control('Account', 'tab')).toBeVisible();
  }

  /** From a verified driver's first sign-in to waiting for requests. */
  async goOnline(): Promise<void> {
    await this.tap('Account', 'tab');
    await this.tap('Driver mode', 'switch');
    await this.tap('Drive', 'tab');
    await this.tap('Go online', 'switch');
    await this.sees("You're online");
  }

  /** From Home to Fare options, by the first place found under this name. */
  async chooseDestination(name: string): Promise<void> {
    await this.tap('Where to?');
    await this.type('Destination', name);
    await this.page.getByRole('button', { name }).first().click();
    const [pinCheck, request] = [this.control('Confirm destination'), this.control('Request')];
    await expect(pinCheck.or(request)).toBeVisible();
    if (await pinCheck.isVisible()) await pinCheck.click();
  }
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { Service } from './service';

/** An operator at the back office. Controls are found by their labels. */
export class Desk {
  constructor(readonly page: Page) {}

  static async signIn(page: Page, service: Service): Promise<Desk> {
    await page.goto(`${service.url}/back-office`);
    await page.getByLabel(/Operations token|Jeton/).fill(service.opsToken);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('navigation')).toBeVisible();
    return new Desk(page);
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  card(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  row(text: string | RegExp): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  async follow(...links: (string | RegExp)[]): Promise<void> {
    for (const name of links) await this.page.getByRole('link', { name, exact: true }).first().click();
  }

  press(name: string, within: Locator | Page = this.page): Promise<void> {
    return within.getByRole('button', { name, exact: true }).click();
  }

  async fill(values: Record<string, string>, within: Locator | Page = this.page): Promise<void> {
    for (const [label, value] of Object.entries(values))
      await within.getByLabel(label, { exact: true }).fill(value);
  }

  /** Presses a button, and then its twin in the dialog that it opens. */
  async confirm(name: string, values: Record<string, string> = {}): Promise<void> {
    await this.press(name);
    await this.fill(values, this.dialog);
    await this.press(name, this.dialog);
    await expect(this.dialog).toBeHidden();
  }

  seesBeside(label: string, problem: string | RegExp, within: Locator | Page = this.page): Promise<void> {
    return expect(within.getByLabel(label, { exact: true })).toHaveAccessibleDescription(problem);
  }

  async sees(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await expect(this.page.getByText(text, { exact: true }).first()).toBeVisible();
  }
}

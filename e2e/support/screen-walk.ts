import path from 'node:path';
import { expectAccessible } from './accessibility';
import type { Phone, PhoneOptions } from './phone';

const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR;
/** For the map's tiles, which nothing on the page announces. */
const TILES_MS = 900;

/** Maps are drawn in software, and axe reads styles, not pixels. */
const pixelRatio = SCREENSHOT_DIR ? 1 : 0.5;

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 390, height: 844 };

type Handset = Required<Omit<PhoneOptions, 'at'>>;

export const HANDSETS = {
  'fr-360': { locale: 'fr-FR', size: SMALL, pixelRatio },
  'en-360': { locale: 'en-GB', size: SMALL, pixelRatio },
  'fr-390': { locale: 'fr-FR', size: LARGE, pixelRatio },
  'en-390': { locale: 'en-GB', size: LARGE, pixelRatio },
  'en-wide': { locale: 'en-GB', size: { width: 1280, height: 720 }, pixelRatio },
} satisfies Record<string, Handset>;
type HandsetName = keyof typeof HANDSETS;

/** The usual one, or with SCREENSHOT_DIR every one. */
export function handsetsFor(usual: HandsetName): HandsetName[] {
  return SCREENSHOT_DIR ? (Object.keys(HANDSETS) as HandsetName[]) : [usual];
}

/** A text of the app, whatever fills its blanks. */
export function like(template: string): RegExp {
  return new RegExp(
    template
      .replace(/[.?()+]/g, '\\$&')
      .replace(/\{\{\w+\}\}/g, '.+')
      .replace(/\s/g, '\\s'),
  );
}

/** Waits for a screen's text and runs axe on it. With SCREENSHOT_DIR it also saves a numbered picture there. */
export function inspectorOf(
  phone: Phone,
  walk: string,
): (screen: string, text: string | RegExp) => Promise<void> {
  let seen = 0;
  return async (screen, text) => {
    await phone.sees(text);
    await expectAccessible(phone.page, screen);
    if (!SCREENSHOT_DIR) return;
    await phone.page.waitForTimeout(TILES_MS);
    const name = `${String(++seen).padStart(2, '0')}-${screen}.png`;
    await phone.page.screenshot({ path: path.join(SCREENSHOT_DIR, walk, name) });
  };
}

// Redraws frontend/assets from pictures.mjs.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { installedChromium } from '../../e2e/support/chromium.mjs';
import { ROOT } from '../build/root.mjs';
import { PICTURES } from './pictures.mjs';

/**
 * Runs in the page.
 * @param {{ file: string, width: number, svg: string }} picture
 * @returns {Promise<string>} The encoded file, in base64.
 */
async function rasterise({ file, width, svg }) {
  const { document, Image } = globalThis;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const [, across, down] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg);
  const canvas = Object.assign(document.createElement('canvas'), { width, height: (width * down) / across });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(`image/${file.split('.').pop()}`, 0.75).split(',')[1];
}

const browser = await chromium.launch({ executablePath: installedChromium() });
const page = await browser.newPage();
for (const picture of PICTURES) {
  await writeFile(
    path.join(ROOT, 'frontend/assets', picture.file),
    await page.evaluate(rasterise, picture),
    'base64',
  );
}
await browser.close();

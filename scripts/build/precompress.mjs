import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

/**
 * Writes `.br` and `.gz` copies beside what compresses well, which the server sends as they are.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function precompress(folder) {
  const files = await glob('**/*.{html,js,mjs,css,json,svg,ttf,ico}', { cwd: folder, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
    }),
  );
}

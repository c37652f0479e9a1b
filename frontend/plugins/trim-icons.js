const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);
const GLYPHS = require.resolve(`${VENDOR}/glyphmaps/Ionicons.json`);

/**
 * @param {string} folder
 * @returns {Promise<Set<string>>} Every quoted word that could be an icon's name.
 */
async function quotedWords(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const sources = await Promise.all(files.map((file) => readFile(path.join(folder, file), 'utf8')));
  return new Set(sources.join('\n').match(/(?<=['"])[a-z-]+(?=['"])/g));
}

/**
 * Writes a copy of the icon font and of its name list with only the icons that the sources name. The whole font
 * would take a third of the download.
 * @param {string} sourceFolder
 * @param {string} outputFolder
 * @returns {Promise<Map<string, string>>} From each original's path to its copy's.
 */
async function trimIcons(sourceFolder, outputFolder) {
  const words = await quotedWords(sourceFolder);
  const used = Object.entries(require(GLYPHS)).filter(([name]) => words.has(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const copies = new Map([FONT, GLYPHS].map((file) => [file, path.join(outputFolder, path.basename(file))]));

  await mkdir(outputFolder, { recursive: true });
  await writeFile(copies.get(FONT), await subsetFont(await readFile(FONT), characters));
  await writeFile(copies.get(GLYPHS), JSON.stringify(Object.fromEntries(used)));
  return copies;
}

module.exports = { trimIcons };

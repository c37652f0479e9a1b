// Rewrites frontend/assets/sounds from the app's tunes, which a browser plays without these files.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../build/root.mjs';

const RATE_HZ = 11_025;
const ATTACK_S = 0.005;
/** A note has faded to this share of its level after `fadeS`. */
const FADED = 0.01;

/**
 * @param {{ notesHz: number[], stepS: number, fadeS: number, barS: number, bars: number }} tune
 * @returns {Int16Array} Struck notes, each with a little of its third harmonic to carry over an engine.
 */
function render({ notesHz, stepS, fadeS, barS, bars }) {
  const levels = Array.from({ length: Math.round(barS * bars * RATE_HZ) }, (_, sample) =>
    notesHz.reduce((sum, hz, note) => {
      const ageS = ((sample / RATE_HZ) % barS) - note * stepS;
      if (ageS < 0 || ageS > fadeS) return sum;
      const phase = 2 * Math.PI * hz * ageS;
      const envelope = Math.min(1, ageS / ATTACK_S) * FADED ** (ageS / fadeS);
      return sum + envelope * (Math.sin(phase) - Math.sin(3 * phase) / 9);
    }, 0),
  );
  const peak = levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  return Int16Array.from(levels, (level) => (level / peak) * 31_000);
}

/**
 * @param {Int16Array} samples
 * @returns {Buffer} Mono linear PCM, which both systems take as a notification's sound.
 */
function wav(samples) {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16);
  [1, 1].forEach((value, index) => header.writeUInt16LE(value, 20 + 2 * index));
  [RATE_HZ, 2 * RATE_HZ].forEach((value, index) => header.writeUInt32LE(value, 24 + 4 * index));
  [2, 16].forEach((value, index) => header.writeUInt16LE(value, 32 + 2 * index));
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const tunes = JSON.parse(await readFile(path.join(ROOT, 'frontend/src/services/alerts/tunes.json'), 'utf8'));
for (const [name, tune] of Object.entries(tunes)) {
  await writeFile(path.join(ROOT, 'frontend/assets/sounds', `${name}.wav`), wav(render(tune)));
}

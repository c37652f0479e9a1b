import type { Fix } from '../api/common';
import { plausibleFixes } from './plausible-fixes';
import { apart, flatten, GAP_S } from './track';

export interface Reading {
  distanceM: number;
  gaps: { from: Fix; to: Fix }[];
  plausibleFixes: number;
  lastMovedAt: number | null;
}

export function meterTrace(fixes: readonly Fix[]): Reading {
  const samples = flatten(plausibleFixes(fixes));
  const reading: Reading = { distanceM: 0, gaps: [], plausibleFixes: samples.length, lastMovedAt: null };
  let anchor = samples[0]!;
  samples.forEach((sample, index) => {
    const before = samples[index - 1] ?? sample;
    const stepM = apart(anchor, sample);
    if (stepM < 75 && (index < samples.length - 1 || reading.lastMovedAt === null)) return;
    if (sample.t - before.t > GAP_S && stepM >= 75) reading.gaps.push({ from: before.fix, to: sample.fix });
    if (stepM >= 75) reading.lastMovedAt = sample.fix.ts;
    reading.distanceM += stepM;
    anchor = sample;
  });
  return { ...reading, distanceM: Math.round(reading.distanceM) };
}

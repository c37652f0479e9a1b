/** The logarithm of a factor: `level`, plus each slope times its clue. */
export interface Correction {
  level: number;
  slopes: number[];
}

export interface Observation {
  clues: number[];
  value: number;
  weight: number;
}

const ROUNDS = 25;
/** An observation this far from the fit counts for half, and a wild one for next to nothing. */
const HALF_WEIGHT_MISS = 0.25;
/** How firmly a slope keeps its starting value. A handful of ordinary trips outweigh it. */
const STIFFNESS = 0.1;

export function correctionOf({ level, slopes }: Correction, clues: readonly number[]): number {
  return slopes.reduce((sum, slope, index) => sum + slope * clues[index]!, level);
}

/** Ridge regression with Cauchy weights, one coefficient at a time. */
export function fitSlopes(observations: readonly Observation[], start: Correction): number[] {
  const fit = { level: start.level, slopes: [...start.slopes] };
  const rows = observations.map((row) => ({ ...row, miss: row.value - correctionOf(fit, row.clues) }));

  /** Moves one coefficient to its best value given the others, and returns the step. */
  function step(clueOf: (row: Observation) => number, stiffness: number, strayed: number): number {
    let [pull, mass] = [-stiffness * strayed, stiffness];
    for (const row of rows) {
      const weighed = (clueOf(row) * row.weight) / (1 + (row.miss / HALF_WEIGHT_MISS) ** 2);
      pull += weighed * row.miss;
      mass += weighed * clueOf(row);
    }
    for (const row of rows) row.miss -= (clueOf(row) * pull) / mass;
    return pull / mass;
  }

  for (let round = 0; round < ROUNDS; round++) {
    fit.slopes = fit.slopes.map(
      (slope, index) => slope + step(({ clues }) => clues[index]!, STIFFNESS, slope - start.slopes[index]!),
    );
    fit.level += step(() => 1, 0, 0);
  }
  return fit.slopes;
}

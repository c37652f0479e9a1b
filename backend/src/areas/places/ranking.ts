/** What each thing adds to a place's score when it is wholly so. */
export const WORTH = {
  /** For each typed word, by how well it is matched. */
  word: 0.8,
  /** By the share of the name that was typed. */
  wholeName: 0.4,
  importance: 0.35,
  nearness: 0.2,
  /** For being in the town, district or postcode that was typed. */
  locality: 0.45,
  /** For being in the arrondissement whose number alone was typed. */
  arrondissement: 0.3,
  /** For a street that has the number typed. */
  house: 0.3,
  /** For a terminal that is on the map, over an airfield or an unsurveyed point. */
  terminal: 0.2,
};

/** What each thing takes from it. */
export const COST = {
  strayWord: 0.6,
  /** Before a house number, it is most likely the name of a building or a firm. */
  strayWordBeforeAddress: 0.08,
  strayNumber: 0.35,
  straySmallWord: 0.04,
  /** A word is more likely part of a name than a remark about the place. */
  remark: 0.08,
  outOfOrder: 0.12,
  /** For leaving out a word in the middle of a name. */
  gap: 0.05,
};

const HALF_NEAR_M = 3000;

/** From 1, on the spot, towards 0. */
export function nearness(distanceM: number): number {
  return 1 / (1 + distanceM / HALF_NEAR_M);
}

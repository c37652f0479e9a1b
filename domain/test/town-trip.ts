import type { Fix } from '../src/api/common';
import { movedBy, type Point } from '../src/geo';
import { diceFrom, type Dice } from './dice';

const TICK_S = 0.25;
const TOWN_CENTRE = { lat: 43.6043, lng: 1.4437 };
export const TRIP_START_TS = Date.UTC(2026, 2, 10, 9);

export interface Receiver {
  intervalS?: number;
  /** Standard deviation of the error, east and north each. */
  noiseM?: number;
  /** How long an error lingers; 0 makes each fix's error independent. */
  driftS?: number;
  reportsAccuracy?: boolean;
}

export interface Town {
  lengthM?: number;
  blockM?: [number, number];
  cruiseMPerS?: [number, number];
  /** Infinity makes a car that changes speed at once and takes corners without slowing. */
  accelerationMPerS2?: number;
  /** The chance that a block bends instead of running straight. */
  bendChance?: number;
}

export interface SimulatedTrip {
  fixes: Fix[];
  trueM: number;
}

/** The car's true position and odometer, four times a second. */
type Drive = (Point & { odometerM: number })[];

function driveThrough(town: Town, dice: Dice): Drive {
  const { lengthM = dice.between(2000, 9000), blockM = [80, 450], cruiseMPerS = [6, 14] } = town;
  const { accelerationMPerS2: push = 1.6, bendChance = 0.25 } = town;
  const drive: Drive = [{ ...TOWN_CENTRE, odometerM: 0 }];
  const wait = (seconds: number): void => {
    for (let tick = 0; tick < seconds / TICK_S; tick++) drive.push(drive.at(-1)!);
  };
  let [heading, speed] = [dice.between(0, 360), 0];
  wait(dice.between(0, 15));
  for (let isLast = false; !isLast;) {
    const block = dice.between(...blockM);
    const endM = drive.at(-1)!.odometerM + block;
    isLast = endM >= lengthM;
    const [isRed, turns] = [isLast || dice.chance(0.3), dice.chance(0.5)];
    const cruise = dice.between(...cruiseMPerS);
    const exitSpeed = isRed ? 0 : turns ? 4 : cruise;
    const bendPerM = dice.chance(bendChance) ? dice.between(-70, 70) / block : 0;
    for (let here = drive.at(-1)!; endM - here.odometerM > 0.01; here = drive.at(-1)!) {
      const leftM = endM - here.odometerM;
      speed = Math.min(cruise, speed + push * TICK_S, Math.sqrt(exitSpeed ** 2 + 2 * push * leftM));
      const stepM = Math.min(leftM, speed * TICK_S);
      heading += bendPerM * stepM;
      drive.push({ ...movedBy(here, stepM, heading), odometerM: here.odometerM + stepM });
    }
    if (isRed) wait(isLast ? dice.between(0, 15) : dice.between(8, 70));
    if (isRed) speed = 0;
    if (turns) heading += (dice.chance(0.5) ? 1 : -1) * dice.between(60, 110);
  }
  return drive;
}

function observe(drive: Drive, receiver: Receiver, dice: Dice): SimulatedTrip {
  const { intervalS = 4, noiseM = 0, driftS = 0, reportsAccuracy = false } = receiver;
  const kept = Math.exp(-intervalS / driftS);
  const drifted = (errorM: number): number =>
    errorM * kept + noiseM * Math.sqrt(1 - kept ** 2) * dice.normal();
  let [eastM, northM] = [noiseM * dice.normal(), noiseM * dice.normal()];
  const seen = drive.filter((_, tick) => tick % (intervalS / TICK_S) === 0);
  const fixes = seen.map((place, index) => {
    [eastM, northM] = [drifted(eastM), drifted(northM)];
    return {
      ...movedBy(movedBy(place, eastM, 90), northM, 0),
      ts: TRIP_START_TS + index * intervalS * 1000,
      ...(reportsAccuracy && { accuracy: noiseM * dice.between(1, 2) }),
    };
  });
  return { fixes, trueM: seen.at(-1)!.odometerM };
}

/** A drive with turns, bends and red lights, as a phone would report it. */
export function townTrip(seed: number, receiver: Receiver, town: Town = {}): SimulatedTrip {
  const dice = diceFrom(seed);
  return observe(driveThrough(town, dice), receiver, dice);
}

export function parkedFixes(seed: number, receiver: Receiver, durationS = 600): Fix[] {
  const drive = Array.from({ length: durationS / TICK_S + 1 }, () => ({ ...TOWN_CENTRE, odometerM: 0 }));
  return observe(drive, receiver, diceFrom(seed)).fixes;
}

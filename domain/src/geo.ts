export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance. */
export function metresBetween(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS);
}

/** Degrees clockwise from north, on a flat map: right at the scale of a city. */
export function headingBetween(from: Point, to: Point): number {
  const eastM = (to.lng - from.lng) * metresPerDegreeEast(from.lat);
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS + 360) % 360;
}

export function movedBy(from: Point, distanceM: number, heading: number): Point {
  return {
    lat: from.lat + (distanceM * Math.cos(heading * RADIANS)) / METRES_PER_DEGREE,
    lng: from.lng + (distanceM * Math.sin(heading * RADIANS)) / metresPerDegreeEast(from.lat),
  };
}

export function pointBetween(from: Point, to: Point, share: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** To about 10 cm. A sensor's further digits are noise, and would be a fifth of every ping. */
export function roundedPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

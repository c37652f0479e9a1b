import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { frameAround } from './frame';

export type Side = 'above' | 'below' | 'left' | 'right';

/** The room that a bubble needs around the route, when it is stacked on its end or beside it. */
const STACKED = { x: 64, y: 56 };
const BESIDE = { x: 132, y: 32 };

export interface BubbleLayout {
  margin: { x: number; y: number };
  sideOf: (end: Point) => Side;
}

/** Puts each end's bubble outside the route, in whichever direction lets the route be drawn larger. */
export function bubbleLayout(
  route: readonly Point[],
  opening: { width: number; height: number },
): BubbleLayout {
  const { southWest, northEast } = frameAround(route, 0);
  const widthM = metresBetween(southWest, { lat: southWest.lat, lng: northEast.lng });
  const heightM = metresBetween(southWest, { lat: northEast.lat, lng: southWest.lng });
  const scaleWithin = ({ x, y }: BubbleLayout['margin']): number =>
    Math.min((opening.width - 2 * x) / widthM, (opening.height - 2 * y) / heightM);

  const beside = { x: BESIDE.x, y: Math.min(BESIDE.y, opening.height / 5) };
  if (scaleWithin(beside) > scaleWithin(STACKED)) {
    const middle = (southWest.lng + northEast.lng) / 2;
    return { margin: beside, sideOf: ({ lng }) => (lng < middle ? 'left' : 'right') };
  }
  const middle = (southWest.lat + northEast.lat) / 2;
  return { margin: STACKED, sideOf: ({ lat }) => (lat < middle ? 'below' : 'above') };
}

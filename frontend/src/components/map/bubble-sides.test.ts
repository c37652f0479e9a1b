import { movedBy } from '@ride-hailing/domain/geo';
import { bubbleLayout } from './bubble-sides';

const START = { lat: 48.85, lng: 2.35 };

test.each([
  ['northward, on a short phone', 10, 180, ['left', 'right']],
  ['eastward, on a short phone', 80, 180, ['below', 'above']],
  ['south-westward, on a tall phone', 225, 400, ['above', 'below']],
])('the bubbles of a route %s point away from it', (_, bearing, height, sides) => {
  const ends = [START, movedBy(START, 5000, bearing)];
  expect(ends.map(bubbleLayout(ends, { width: 360, height }).sideOf)).toEqual(sides);
});

import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import type { Path } from '@ride-hailing/domain/path';
import type { ReactElement } from 'react';
import { colors } from '../../theme/theme';
import { MapLine } from './MapSurface';

/** A shorter gap is under the pin; across a longer one, the route leads somewhere else. */
const GAP_M = { least: 15, most: 500 };

/** A route stops at the nearest road. Dashes join it to a pin that lies off that road. */
export function WalkLine({ end, route }: { end: Point; route: Path }): ReactElement | null {
  const [kerb] = [...route.points.slice(0, 1), ...route.points.slice(-1)].sort(
    (a, b) => metresBetween(a, end) - metresBetween(b, end),
  );
  if (!kerb) return null;
  const gapM = metresBetween(kerb, end);
  if (gapM < GAP_M.least || gapM > GAP_M.most) return null;
  return <MapLine points={[kerb, end]} colour={colors.ink} width={2} dashed />;
}

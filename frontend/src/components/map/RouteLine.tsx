import type { Point } from '@ride-hailing/domain/geo';
import { memo, type ReactElement } from 'react';
import { colors } from '../../theme/theme';
import { MapLine } from './MapSurface';

export const RouteLine = memo(function RouteLine({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <>
      <MapLine points={points} colour={colors.ink} width={13} />
      <MapLine points={points} colour={colors.actionPressed} width={8} />
    </>
  );
});

import { pathAhead, type Path } from '@ride-hailing/domain/path';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequireSource } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import type { CarFeed } from './car-feed';
import { LAYERS } from './layers';
import { MapSprite } from './MapSurface';
import { RouteLine } from './RouteLine';
import { useGlidingCar } from './use-gliding-car';

export type CarTone = 'green' | 'blue' | 'grey';

const IMAGES: Record<CarTone, ImageRequireSource> = {
  green: require('./cars/green.png'),
  blue: require('./cars/blue.png'),
  grey: require('./cars/grey.png'),
};
const CAR_SIZE = 56;

/** A line costs more to redraw than a marker, so it shortens in steps that the car's own length hides. */
const TRIM_STEP_M = 15;

interface MovingCarProps {
  feed: CarFeed;
  tone: CarTone;
  route: Path | null;
}

/** The car and the route still ahead of it: the only part of the map that a ping renders. */
export const MovingCar = memo(function MovingCar({ feed, tone, route }: MovingCarProps): ReactElement {
  const { t } = useTranslation();
  const car = useGlidingCar(feed, route, useReducedMotion());
  const behindM = Math.floor((car?.alongM ?? 0) / TRIM_STEP_M) * TRIM_STEP_M;
  const ahead = useMemo(() => route && pathAhead(route, behindM), [route, behindM]);
  return (
    <>
      {ahead && <RouteLine points={ahead} />}
      {car && (
        <MapSprite
          pose={car}
          image={IMAGES[tone]}
          otherImages={Object.values(IMAGES)}
          size={CAR_SIZE}
          layer={LAYERS.car}
          label={t('map.car')}
        />
      )}
    </>
  );
});

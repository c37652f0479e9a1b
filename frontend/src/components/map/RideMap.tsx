import type { Point } from '@ride-hailing/domain/geo';
import { MAP_COLOURS } from '@ride-hailing/domain/map-style';
import { decodePolyline, pathThrough } from '@ride-hailing/domain/path';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import { colors, column, space } from '../../theme/theme';
import { IconButton } from '../kit/IconButton';
import type { CarFeed } from './car-feed';
import { bubbleLayout } from './bubble-sides';
import { DeviceDot } from './DeviceDot';
import { EndPin, type MarkedPoint } from './EndPin';
import { NEIGHBOURHOOD_M, outlineOf, roomWithin } from './frame';
import type { MapInset } from './map-types';
import { MapFailureBoundary } from './MapFailureBoundary';
import { MapLine, MapSurface } from './MapSurface';
import { MovingCar, type CarTone } from './MovingCar';
import { RouteLine } from './RouteLine';
import { SearchRings } from './SearchRings';
import { useCamera } from './use-camera';
import { useUnreportedMove } from './use-unreported-move';
import { WalkLine } from './WalkLine';

export interface RideMapProps {
  /** The camera keeps these points in view, with the car and the route that is drawn. */
  focus: readonly Point[];
  /** The least width of ground that the camera shows. */
  spanM?: number;
  /** What covers the map, such as a status card and the sheet. */
  inset?: Partial<MapInset>;
  /** An encoded polyline. With a car, only the part ahead of it is drawn. */
  route?: string | null;
  pickup?: MarkedPoint | null;
  destination?: MarkedPoint | null;
  /** Rings spread from the pickup. */
  searching?: boolean;
  boundary?: { centre: Point; radiusKm: number } | null;
  car?: { feed: CarFeed; tone: CarTone } | null;
  showDevice?: boolean;
  interactive?: boolean;
  /** The person began to move the map. */
  onGesture?: () => void;
  /** For a map whose `focus` is one point: it came to rest with this point at its centre. */
  onSettle?: (centre: Point) => void;
}

/** The app's one map. It fills its parent. */
export function RideMap(props: RideMapProps): ReactElement {
  const {
    focus,
    spanM = NEIGHBOURHOOD_M,
    route,
    pickup,
    destination,
    boundary,
    car,
    interactive = true,
  } = props;
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const path = useMemo(() => (route ? pathThrough(decodePolyline(route)) : null), [route]);
  const outline = useMemo(() => boundary && outlineOf(boundary), [boundary]);
  const { inset, margin: plainMargin } = roomWithin(size, { top: 0, bottom: 0, ...props.inset });
  const opening = { width: size.width, height: size.height - inset.top - inset.bottom };
  const hasBubbles = !car && pickup?.bubble && destination?.bubble;
  const bubbles = path && hasBubbles ? bubbleLayout([...focus, ...path.points], opening) : undefined;
  const margin = bubbles?.margin ?? plainMargin;
  const { cameraRef, firstFrame, following, setFollowing, onReady } = useCamera({
    focus: path && !car && !props.searching ? [...focus, ...path.points] : focus,
    spanM,
    feed: car?.feed,
    route: path,
    viewport: [size.width, size.height, inset.top, inset.bottom, margin.x].join(),
    reducedMotion: useReducedMotion(),
  });
  const hasLeftFocus = useUnreportedMove(focus[0]);
  const onGesture = (): void => {
    setFollowing(false);
    props.onGesture?.();
  };

  return (
    <View
      style={styles.ground}
      // A screen under another measures zero in a browser, and should find its map as it left it.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <MapFailureBoundary inset={inset}>
        <MapSurface
          {...{ cameraRef, firstFrame, inset, margin, interactive, onReady }}
          onGesture={onGesture}
          onSettle={({ lat, lng }) => {
            if (!props.onSettle) return;
            if (hasLeftFocus({ lat, lng })) onGesture();
            props.onSettle({ lat, lng });
          }}
        >
          {outline && <MapLine points={outline} colour={colors.onTrip} width={2} dashed />}
          {car ? <MovingCar {...car} route={path} /> : path && <RouteLine points={path.points} />}
          {path && pickup && <WalkLine end={pickup} route={path} />}
          {path && destination && <WalkLine end={destination} route={path} />}
          {props.showDevice && <DeviceDot />}
          {props.searching && pickup && <SearchRings at={pickup} />}
          {destination && <EndPin end="destination" at={destination} side={bubbles?.sideOf(destination)} />}
          {pickup && <EndPin end="pickup" at={pickup} side={bubbles?.sideOf(pickup)} />}
        </MapSurface>
      </MapFailureBoundary>
      {!following && (
        <View style={[styles.controls, { bottom: inset.bottom }]}>
          <View style={styles.corner}>
            <IconButton
              icon="locate"
              label={t('map.recentre')}
              variant="floating"
              onPress={() => setFollowing(true)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, backgroundColor: MAP_COLOURS.land },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  corner: { ...column, alignItems: 'flex-end', padding: space.lg, pointerEvents: 'box-none' },
});

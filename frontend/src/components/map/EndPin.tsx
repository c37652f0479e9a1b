import type { Point } from '@ride-hailing/domain/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripEnd } from '../../store/booking-draft';
import { colors, floating, radius, space } from '../../theme/theme';
import { Text } from '../kit/Text';
import type { Side } from './bubble-sides';
import { EndDot } from './EndDot';
import { LAYERS } from './layers';
import { MapPin } from './MapSurface';

export interface MarkedPoint extends Point {
  /** A few characters by the dot, such as "4 min". */
  bubble?: string | null;
}

interface EndPinProps {
  end: TripEnd;
  at: MarkedPoint;
  /** Of the bubble. */
  side?: Side;
}

export function EndPin({ end, at, side = 'above' }: EndPinProps): ReactElement {
  const isPickup = end === 'pickup';
  return (
    <MapPin at={at} layer={LAYERS[end]}>
      <View style={styles.box}>
        {at.bubble ? (
          <View style={[styles.arm, styles[side]]}>
            <View style={[styles.bubble, isPickup && styles.dark]}>
              <Text
                variant="label"
                color={isPickup ? 'inverse' : 'ink'}
                numeric
                numberOfLines={1}
                allowFontScaling={false}
              >
                {at.bubble}
              </Text>
            </View>
            <View style={side === 'above' || side === 'below' ? styles.stem : styles.sideStem} />
          </View>
        ) : null}
        <View style={[styles.rim, !isPickup && styles.squareRim]}>
          <EndDot end={end} />
        </View>
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  // As much room on each side of the dot as on the other, so that the dot is the centre.
  box: { width: 280, height: 116, alignItems: 'center', justifyContent: 'center' },
  arm: { position: 'absolute', alignItems: 'center' },
  above: { bottom: '50%' },
  below: { top: '50%', flexDirection: 'column-reverse' },
  left: { right: '50%', flexDirection: 'row' },
  right: { left: '50%', flexDirection: 'row-reverse' },
  bubble: {
    ...floating,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  dark: { backgroundColor: colors.ink },
  stem: { width: 2, height: 20, backgroundColor: colors.ink },
  sideStem: { width: 20, height: 2, backgroundColor: colors.ink },
  rim: { ...floating, padding: 2, borderRadius: radius.round, backgroundColor: colors.surface },
  squareRim: { borderRadius: 6 },
});

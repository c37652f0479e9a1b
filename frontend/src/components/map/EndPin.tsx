import type { Point } from '@ride-hailing/domain/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripEnd } from '../../store/booking-draft';
import { colors, floating, radius, space } from '../../theme/theme';
import { Text } from '../kit/Text';
import { EndDot } from './EndDot';
import { LAYERS } from './layers';
import { MapPin } from './MapSurface';

export interface MarkedPoint extends Point {
  /** A few characters above the dot, such as "4 min". */
  bubble?: string | null;
}

export function EndPin({ end, at }: { end: TripEnd; at: MarkedPoint }): ReactElement {
  const isPickup = end === 'pickup';
  return (
    <MapPin at={at} layer={LAYERS[end]}>
      <View style={styles.box}>
        {at.bubble ? (
          <View style={styles.above}>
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
            <View style={styles.stem} />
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
  // As much room below the dot as above it, so that the dot is the centre.
  box: { width: 160, height: 116, alignItems: 'center', justifyContent: 'center' },
  above: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  bubble: {
    ...floating,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  dark: { backgroundColor: colors.ink },
  stem: { width: 2, height: 20, backgroundColor: colors.ink },
  rim: { ...floating, padding: 2, borderRadius: radius.round, backgroundColor: colors.surface },
  squareRim: { borderRadius: 6 },
});

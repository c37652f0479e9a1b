import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { devicePosition, useDeviceLocation } from '../../store/device-location';
import { colors, radius } from '../../theme/theme';
import { LAYERS } from './layers';
import { MapPin } from './MapSurface';

const styles = StyleSheet.create({
  halo: { padding: 14, borderRadius: radius.round, backgroundColor: `${colors.onTrip}24` },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.onTrip,
  },
});

const DOT = (
  <View style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

/** "You are here". The map's own dot would not follow the demo's stand-in. */
export function DeviceDot(): ReactElement | null {
  const position = useDeviceLocation(devicePosition);
  return (
    position && (
      <MapPin at={position} layer={LAYERS.device}>
        {DOT}
      </MapPin>
    )
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripEnd } from '../../store/booking-draft';
import { colors } from '../../theme/theme';

/** A green dot for the pickup and an ink square for the destination, on the map and beside addresses. */
export function EndDot({ end, size = 18 }: { end: TripEnd; size?: number }): ReactElement {
  const isPickup = end === 'pickup';
  const shape = {
    width: size,
    height: size,
    borderWidth: size / 3,
    borderRadius: isPickup ? size / 2 : size / 5,
  };
  return <View style={[styles.dot, shape, { borderColor: isPickup ? colors.actionPressed : colors.ink }]} />;
}

const styles = StyleSheet.create({ dot: { backgroundColor: colors.surface } });

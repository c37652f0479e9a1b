import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { metresBetween } from '@ride-hailing/domain/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { movePickupToDevice } from '../../store/booking-draft';
import { colors, floating, radius } from '../../theme/theme';
import { Notice } from '../kit/Notice';
import { usePickup } from './use-pickup';

/** Further than a driver at the pickup could see the rider. */
const FAR_M = 150;

/** Offers to move the pickup once the phone has left it. A pickup where the phone never was is meant to be there. */
export function MovedAway({ pickup }: { pickup: PlaceInput }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { devicePlace, device, isChosen } = usePickup();
  const [visited, setVisited] = useState<PlaceInput | null>(null);
  if (!devicePlace || device.isVague) return null;

  const distanceM = metresBetween(devicePlace, pickup);
  if (distanceM <= FAR_M && visited !== pickup) setVisited(pickup);
  if (distanceM <= FAR_M || (isChosen && visited !== pickup)) return null;
  return (
    <View style={styles.card}>
      <Notice
        icon="walk"
        message={t('booking.fares.movedAway', { distance: format.distance(distanceM) })}
        action={{ label: t('booking.fares.movePickup'), onPress: () => movePickupToDevice(devicePlace) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...floating, borderRadius: radius.button, backgroundColor: colors.surface },
});

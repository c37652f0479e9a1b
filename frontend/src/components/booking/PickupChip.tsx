import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { followDevice } from '../../store/booking-draft';
import { Chip } from '../kit/Chip';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Stack';
import type { Pickup } from './use-pickup';

/** The pickup at the top of Home, with a way back to the device's position once another was chosen. */
export function PickupChip({ pickup, onPress }: { pickup: Pickup; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isLocating = pickup.device.access === 'asking' && !pickup.device.position;
  return (
    <Row gap="sm" style={styles.row}>
      <Chip
        floats
        icon="radio-button-on"
        iconColor="green"
        trailingIcon="chevron-down"
        label={pickup.name || t(isLocating ? 'booking.home.locating' : 'booking.home.setPickup')}
        accessibilityLabel={pickup.place ? t('booking.home.changePickup', { place: pickup.name }) : undefined}
        onPress={onPress}
      />
      {pickup.isChosen && pickup.devicePlace && (
        <IconButton
          icon="close"
          variant="floating"
          label={t('booking.home.backToDevice')}
          onPress={followDevice}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', pointerEvents: 'box-none' } });

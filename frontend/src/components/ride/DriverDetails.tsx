import type { DriverContact } from '@ride-hailing/domain/api/rides';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../services/server-address';
import { colors, radius, sizes, space } from '../../theme/theme';
import { IconDisc } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Pill } from '../kit/Pill';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { placeCall } from './place-call';

/** Who is coming and in what: all that a rider needs to get into the right car. */
export function DriverDetails({ driver }: { driver: DriverContact }): ReactElement {
  const { t } = useTranslation();
  const { phone, photoUrl, vehicle } = driver;
  const name = driver.firstName ?? t('ride.driver.unnamed');
  return (
    <>
      <Row>
        <View>
          <IconDisc name="person" size={sizes.control} />
          {photoUrl && (
            <Image
              source={SERVER_URL + photoUrl}
              accessibilityLabel={t('ride.driver.photo', { name })}
              style={styles.photo}
            />
          )}
        </View>
        <Stack gap="xs" grow>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Pill label={t('ride.driver.verified')} tone="green" icon="shield-checkmark" />
        </Stack>
        <IconButton
          icon="call"
          label={t('ride.driver.call')}
          variant="action"
          size={48}
          onPress={() => placeCall(phone)}
        />
      </Row>
      <Row style={styles.vehicle}>
        <Stack gap="none" grow>
          <Text variant="captionStrong" numberOfLines={2}>
            {vehicle.model}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {vehicle.colour}
          </Text>
        </Stack>
        <View style={styles.plate}>
          <Text variant="strong" centered accessibilityHint={t('ride.driver.plate')} style={styles.plateText}>
            {vehicle.plate}
          </Text>
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: radius.round },
  vehicle: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.muted,
  },
  plate: {
    maxWidth: '60%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    borderWidth: 1.5,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
  plateText: { letterSpacing: 1 },
});

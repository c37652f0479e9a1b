import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { haptic } from '../../services/haptics';
import { useBookingDraft } from '../../store/booking-draft';
import { sizes, space } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { FareCard } from './FareCard';
import { PriceSheet } from './PriceSheet';

interface FareListProps {
  estimate: Estimate;
  chosen: FareOption;
  now: number;
}

/** A card for each kind, and under them what is promised for the chosen one. */
export function FareList({ estimate, chosen, now }: FareListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [explaining, setExplaining] = useState(false);
  const { distanceM, durationS, approximate } = chosen.route ?? estimate;
  const trip = [format.distance(distanceM), format.duration(durationS)];
  if (approximate) trip.push(t('booking.fares.approximate'));
  return (
    <Stack gap="sm">
      <Stack role="radiogroup" aria-label={t('booking.fares.kinds')} gap="sm">
        {estimate.options.map((option) => (
          <FareCard
            key={option.kind}
            {...{ option, estimate, now }}
            selected={option === chosen}
            onPress={() => {
              haptic('tick');
              useBookingDraft.setState({ kind: option.kind });
            }}
          />
        ))}
      </Stack>
      <Tappable
        role="button"
        onPress={() => setExplaining(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Row gap="sm" style={styles.promise}>
          <Icon name="shield-checkmark" color="green" />
          <Stack gap="none" grow>
            <Text variant="label">
              {t('booking.fares.promise', { amount: format.money(chosen.estimateHigh, estimate.currency) })}
            </Text>
            <Text variant="label" color="secondary" numeric>
              {trip.join(' · ')}
            </Text>
          </Stack>
          <View role="img" aria-label={t('booking.price.title')}>
            <Icon name="information-circle-outline" size={22} color="secondary" />
          </View>
        </Row>
      </Tappable>
      {explaining && <PriceSheet option={chosen} estimate={estimate} onClose={() => setExplaining(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  promise: { minHeight: sizes.touch, paddingHorizontal: space.sm },
  pressed: { opacity: 0.6 },
});

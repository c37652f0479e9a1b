import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type ImageRequireSource } from 'react-native';
import { useFormat } from '../../i18n/format';
import { space } from '../../theme/theme';
import { ChoiceCard } from '../kit/ChoiceCard';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { arrivalOf } from './arrival-of';
import { fareNotes } from './fare-notes';

const PICTURES: Record<ServiceKind, ImageRequireSource> = {
  VTC: require('./vehicles/private-hire.png'),
  LVC: require('./vehicles/private-hire.png'),
  TAXI: require('./vehicles/taxi.png'),
};

interface FareCardProps {
  option: FareOption;
  estimate: Estimate;
  now: number;
  selected: boolean;
  onPress: () => void;
}

export function FareCard({ option, estimate, now, selected, onPress }: FareCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, capacity, estimateLow, estimateHigh, pickupEtaS } = option;
  const arrival = arrivalOf(option, estimate, now);
  const name = t(`common.kinds.${kind}`);
  const range = format.moneyRange(estimateLow, estimateHigh, estimate.currency);
  const timing =
    pickupEtaS === null || arrival === null
      ? t('booking.fares.noDriver')
      : `${t('booking.fares.pickupIn', { duration: format.duration(pickupEtaS) })} · ${t('booking.fares.arrival', { time: format.time(arrival) })}`;
  const notes = fareNotes(option, estimate, t, format).join(' · ');
  const spoken = [name, range, notes, timing, t('booking.fares.seats', { count: capacity })];

  return (
    <ChoiceCard
      selected={selected}
      onPress={onPress}
      accessibilityLabel={spoken.filter(Boolean).join(', ')}
      style={styles.card}
    >
      <Image aria-hidden source={PICTURES[kind]} style={styles.picture} />
      <Stack gap="none" grow>
        <Row spread gap="none" style={styles.wraps}>
          <Row gap="xs">
            <Text variant="strong">{name}</Text>
            <Icon name="person" size={12} color="secondary" />
            <Text variant="label" color="secondary">
              {capacity}
            </Text>
          </Row>
          <Text variant="strong" numeric>
            {range}
          </Text>
        </Row>
        <Text variant="label" color="secondary">
          {timing}
        </Text>
        {notes !== '' && (
          <Text variant="label" color="secondary">
            {notes}
          </Text>
        )}
      </Stack>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.sm },
  picture: { width: 56, height: 32 },
  wraps: { flexWrap: 'wrap' },
});

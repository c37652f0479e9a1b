import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { shareText } from '../../services/share';
import { colors, radius, space } from '../../theme/theme';
import { Button } from '../kit/Button';
import { Pill } from '../kit/Pill';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast, showToast } from '../kit/Toast';

interface SharesProps {
  ride: Ride;
  /** The coins add up to `cashDue`, so they are left out under any other figure. */
  withCoins: boolean;
}

/** Each person's share of a split fare: in coins for cash, or as a message to send after paying by card. */
export function Shares({ ride, withCoins }: SharesProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { splitCount, sharePerPerson, finalFare, cashParts } = ride;
  if (splitCount === 1 || sharePerPerson === null || finalFare === null) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);

  const share = money(sharePerPerson);
  const send = (): void => {
    shareText(
      t('summary.card.request', { destination: ride.destination.label, fare: money(finalFare), share }),
    ).then((outcome) => outcome === 'copied' && showToast(t('common.copied')), showErrorToast);
  };

  return (
    <Stack gap="sm" style={styles.panel}>
      <Stack gap="none">
        <Text variant="title" numeric centered>
          {t('summary.split.each', { amount: share })}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {t('summary.split.between', { people: splitCount })}
        </Text>
      </Stack>
      {ride.paymentType === 'CARD' && (
        <Button label={t('summary.card.send')} icon="share-social" variant="muted" compact onPress={send} />
      )}
      {withCoins && cashParts && (
        <>
          <Text variant="label" color="secondary" centered>
            {t('summary.cash.parts')}
          </Text>
          <Row gap="xs" style={styles.parts}>
            {cashParts.map((part, person) => (
              <Pill key={person} label={money(part)} icon="person" />
            ))}
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.surface },
  parts: { flexWrap: 'wrap', justifyContent: 'center' },
});

import type { Ride } from '@ride-hailing/domain/api/rides';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import type { Role } from '@ride-hailing/domain/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { shareText } from '../../services/share';
import { colors, radius, space } from '../../theme/theme';
import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast, showToast } from '../kit/Toast';

/** Who hands over what of a split cash ride. The parts add up to `cashDue`, so show them under that figure only. */
export function CashParts({ ride, role }: { ride: Ride; role: Role }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [first, ...others] = ride.payment.parts ?? [];
  if (first === undefined) return null;
  if (others.every((part) => part === first)) return <EqualShares ride={ride} amount={first} />;

  const rows = [
    { label: t(`summary.split.booker.${role}`), amount: first },
    ...[...new Set(others)].map((amount) => ({
      label: t('summary.split.others', { count: others.filter((part) => part === amount).length }),
      amount,
    })),
  ];
  return (
    <Stack gap="xs" style={styles.panel}>
      {rows.map(({ label, amount }, index) => (
        <Row key={index}>
          <Stack grow>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </Stack>
          <Text variant="title" numeric>
            {format.money(amount, ride.currency)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/** Each friend's share of a fare that the booker's card pays, and a message to ask for it. */
export function CardShares({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { splitCount, sharePerPerson, finalFare, currency } = ride;
  if (METHOD_RULES[ride.paymentType].isHandedOver) return null;
  if (splitCount === 1 || sharePerPerson === null || finalFare === null) return null;

  const send = (): void => {
    const [fare, share] = [format.money(finalFare, currency), format.money(sharePerPerson, currency)];
    shareText(t('summary.card.request', { destination: ride.destination.label, fare, share })).then(
      (outcome) => outcome === 'copied' && showToast(t('common.copied')),
      showErrorToast,
    );
  };
  return (
    <EqualShares ride={ride} amount={sharePerPerson}>
      <Button label={t('summary.card.send')} icon="share-social" variant="muted" compact onPress={send} />
    </EqualShares>
  );
}

function EqualShares({
  ride,
  amount,
  children,
}: {
  ride: Ride;
  amount: number;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.panel}>
      <Stack gap="none">
        <Text variant="title" numeric centered>
          {t('summary.split.each', { amount: format.money(amount, ride.currency) })}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {t('summary.split.between', { people: ride.splitCount })}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.surface },
});

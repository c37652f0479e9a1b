import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import type { FareOption } from '@ride-hailing/domain/api/pricing';
import { MAX_SPLIT, sharePerPerson } from '@ride-hailing/domain/cash';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { haptic } from '../../services/haptics';
import { useBookingDraft } from '../../store/booking-draft';
import { Chip } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { Segmented } from '../kit/Segmented';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { maskedNumber, METHOD_LOOKS, methodName } from '../payments/method-text';

const SPLIT_COUNTS = Array.from({ length: MAX_SPLIT }, (_, index) => index + 1);

interface PaymentAndSplitProps {
  method: PaymentMethod;
  option: FareOption;
  currency: Currency;
  onChangeMethod: () => void;
}

export function PaymentAndSplit({
  method,
  option,
  currency,
  onChangeMethod,
}: PaymentAndSplitProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const splitCount = useBookingDraft((draft) => draft.splitCount);
  const { isHandedOver } = METHOD_RULES[method.type];
  const { filledIcon, tone } = METHOD_LOOKS[method.type];
  const shareOf = (fare: number): number =>
    toMajor(sharePerPerson(toMinor(fare, currency), splitCount, currency), currency);
  const range = format.moneyRange(shareOf(option.estimateLow), shareOf(option.estimateHigh), currency);
  const share = isHandedOver ? t('booking.payment.cashShare', { range }) : t('booking.payment.cardShare');

  return (
    <Stack gap="xs">
      <Row spread gap="sm">
        <Chip
          icon={filledIcon}
          iconColor={tone}
          trailingIcon="chevron-down"
          label={method.last4 ? maskedNumber(method) : methodName(method)}
          accessibilityLabel={t('booking.payment.change', { method: methodName(method) })}
          onPress={onChangeMethod}
        />
        <Segmented
          label={t('booking.payment.split')}
          value={splitCount}
          options={SPLIT_COUNTS.map((count) => ({
            value: count,
            label: String(count),
            accessibilityLabel: t('booking.payment.people', { count }),
          }))}
          onChange={(count) => {
            haptic('tick');
            useBookingDraft.setState({ splitCount: count });
          }}
        />
      </Row>
      <Row gap="xs" aria-live="polite" style={styles.share}>
        <Icon name="people" size={14} color="secondary" />
        <Text variant="label" color={splitCount > 1 ? 'ink' : 'secondary'} numeric style={styles.shareText}>
          {splitCount > 1 ? share : t('booking.payment.splitHint', { most: MAX_SPLIT })}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { justifyContent: 'flex-end' },
  shareText: { flexShrink: 1 },
});

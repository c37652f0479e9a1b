import { likelyHandovers } from '@ride-hailing/domain/cash';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { hasCents, readTypedAmount } from '../../services/driver/typed-amount';
import { haptic } from '../../services/haptics';
import { Chip } from '../kit/Chip';
import { Field } from '../kit/Field';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

interface HandoverPickerProps {
  due: number;
  currency: Currency;
  /** Offered as a choice, where the rider may have paid another amount than is due. */
  expected: number;
  /** Null while what is typed is not an amount. */
  handed: number | null;
  onChange: (handed: number | null) => void;
}

/** What the rider handed over: the exact amount, a likely note, or another amount. */
export function HandoverPicker({
  due,
  currency,
  expected,
  handed,
  onChange,
}: HandoverPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offered = [...new Set([due, expected, ...likelyHandovers(due, currency)])];
  const [typed, setTyped] = useState<string | null>(null);
  const type = (text: string): void => {
    setTyped(text);
    onChange(readTypedAmount(text, currency));
  };
  const pick = (amount: number): void => {
    haptic('tick');
    setTyped(null);
    onChange(amount);
  };
  const problem = t(hasCents(currency) ? 'driver.cash.invalidCents' : 'driver.cash.invalidWhole');

  return (
    <Stack gap="sm">
      <Text variant="captionStrong" color="secondary">
        {t('driver.cash.handedOver')}
      </Text>
      <Row gap="sm" style={styles.wrap}>
        {offered.map((amount) => (
          <Chip
            key={amount}
            label={amount === due ? t('driver.cash.exact') : format.money(amount, currency)}
            selected={typed === null && amount === handed}
            onPress={() => pick(amount)}
          />
        ))}
        <Chip label={t('driver.cash.other')} selected={typed !== null} onPress={() => type(typed ?? '')} />
      </Row>
      {typed !== null && (
        <Field
          label={t('driver.cash.received')}
          value={typed}
          onChangeText={type}
          inputMode={hasCents(currency) ? 'decimal' : 'numeric'}
          maxLength={12}
          autoFocus
          error={typed !== '' && handed === null ? problem : undefined}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' } });

import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import type { Tone } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

interface AmountCardProps {
  label: string;
  amount: number;
  currency: Currency;
  tone?: Tone;
  children?: ReactNode;
}

/** One amount, large enough to show to the back seat. */
export function AmountCard({
  label,
  amount,
  currency,
  tone = 'green',
  children,
}: AmountCardProps): ReactElement {
  const format = useFormat();
  return (
    <Card tone={tone}>
      <Stack gap="none">
        <Text variant="caption" color="secondary" centered>
          {label}
        </Text>
        <Text variant="figure" numeric centered>
          {format.money(amount, currency)}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

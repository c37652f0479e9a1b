import type { PaymentType } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { Pill } from '../kit/Pill';
import { typeName } from '../payments/method-text';

const LOOKS = {
  CASH: { tone: 'green', icon: 'cash-outline' },
  CARD: { tone: 'blue', icon: 'card-outline' },
} as const;

export function PaymentPill({ type }: { type: PaymentType }): ReactElement {
  return <Pill {...LOOKS[type]} label={typeName(type)} />;
}

import type { PaymentType } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { Pill } from '../kit/Pill';
import { METHOD_LOOKS, typeName } from '../payments/method-text';

export function PaymentPill({ type }: { type: PaymentType }): ReactElement {
  const { icon, tone } = METHOD_LOOKS[type];
  return <Pill icon={icon} tone={tone} label={typeName(type)} />;
}

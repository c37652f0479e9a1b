import type { Currency } from '@ride-hailing/domain/vocabulary';
import { Fragment, type ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { Divider } from '../kit/Card';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import type { AmountRow } from './receipt-rows';

export function AmountRows({ rows, currency }: { rows: AmountRow[]; currency: Currency }): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="sm">
      {rows.map(({ label, amount, isSum, note }) => (
        <Fragment key={label}>
          {isSum && <Divider />}
          <Row>
            <Stack grow>
              <Text variant={isSum ? 'strong' : 'caption'} color={isSum ? 'ink' : 'secondary'}>
                {label}
              </Text>
            </Stack>
            <Text variant={isSum ? 'strong' : 'caption'} color={amount < 0 ? 'green' : 'ink'} numeric>
              {format.money(amount, currency)}
            </Text>
          </Row>
          {note ? (
            <Text variant="label" color="secondary" numeric>
              {note}
            </Text>
          ) : null}
        </Fragment>
      ))}
    </Stack>
  );
}

import type { BalanceRide, Movement } from '@ride-hailing/domain/api/balance';
import type { Role } from '@ride-hailing/domain/vocabulary';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatters } from '../../i18n/format';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { decisionText } from '../ride/decision-text';

function titleOf({ kind, amount, ride }: Movement, t: TFunction): string {
  if (kind === 'RIDE') return ride?.destinationLabel || t('balance.kinds.RIDE');
  return t(
    kind === 'SETTLEMENT' ? `balance.settlement.${amount > 0 ? 'added' : 'taken'}` : `balance.kinds.${kind}`,
  );
}

function disputeNote(ride: BalanceRide, role: Role, t: TFunction, format: Formatters): string | null {
  if (ride.disputeStatus === 'OPEN') return t('balance.disputed');
  return ride.decision && decisionText(ride.decision, role, ride.currency, t, format);
}

/** One thing that moved a balance, with the lines that add up to it and any word of operations on its ride. */
export function MovementCard({
  movement,
  role,
  timeZone,
}: {
  movement: Movement;
  role: Role;
  timeZone?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, at, amount, currency, lines, ride } = movement;
  const signed = (value: number): string => `${value > 0 ? '+' : ''}${format.money(value, currency)}`;
  const note = kind === 'RIDE' && ride && disputeNote(ride, role, t, format);
  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="captionStrong" numberOfLines={2}>
            {titleOf(movement, t)}
          </Text>
          <Text variant="label" color="secondary" numberOfLines={2}>
            {[format.dateTimeIn(at, timeZone), kind !== 'RIDE' && ride?.destinationLabel]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <Text variant="strong" color={amount > 0 ? 'green' : 'ink'} numeric>
          {signed(amount)}
        </Text>
      </Row>
      {lines.length > 0 && (
        <Stack gap="xs">
          {lines.map((line) => (
            <Row key={line.kind}>
              <Stack grow>
                <Text variant="caption" color="secondary">
                  {t(`balance.lines.${role}.${line.kind}`)}
                </Text>
              </Stack>
              <Text variant="caption" numeric>
                {signed(line.amount)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      {note ? (
        <Text variant="caption" color="blue">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

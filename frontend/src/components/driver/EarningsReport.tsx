import { useNavigation } from '@react-navigation/native';
import type { Earnings, EarningsTotal } from '@ride-hailing/domain/api/drivers';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button } from '../kit/Button';
import { Segmented } from '../kit/Segmented';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { Tile } from '../kit/Tile';
import { BalanceCard } from './BalanceCard';
import { EarnedRides } from './EarnedRides';
import { noonOf } from './noon-of';
import { WeekBars } from './WeekBars';

const PARTS = ['gross', 'commission', 'net'] as const;
const SHORT_AMOUNT_LENGTH = 9;

function totalIn(currency: Currency, totals: EarningsTotal[]): EarningsTotal {
  return totals.find((total) => total.currency === currency) ?? { currency, gross: 0, commission: 0, net: 0 };
}

/** One currency's earnings, for a day of one week or for all of it. */
export function EarningsReport({
  earnings,
  currency,
}: {
  earnings: Earnings;
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { days } = earnings;
  const today = days.find(({ isToday }) => isToday);
  const [period, setPeriod] = useState<'day' | 'week'>(today ? 'day' : 'week');
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const pickedDay = days.find(({ date }) => date === pickedDate) ?? today ?? days[0];
  const day = period === 'day' ? pickedDay : undefined;
  const total = totalIn(currency, day?.totals ?? earnings.week);
  const balance = earnings.balances.find((entry) => entry.currency === currency);
  const isLong = format.money(total.gross, currency).length > SHORT_AMOUNT_LENGTH;
  const dayName = day && (day.isToday ? t('driver.earnings.today') : format.date(noonOf(day.date)));

  return (
    <>
      <Segmented
        label={t('driver.earnings.period')}
        options={[
          { value: 'day', label: t('driver.earnings.day') },
          { value: 'week', label: t('driver.earnings.week') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <Stack gap="none">
        <Text variant="caption" color="secondary" centered>
          {dayName ?? t('driver.earnings.wholeWeek')}
        </Text>
        <Text variant="figure" numeric centered>
          {format.money(total.net, currency)}
        </Text>
      </Stack>
      <Row gap="sm" style={styles.tiles}>
        {PARTS.map((part) => (
          <Row key={part} style={[styles.tile, isLong && styles.wideTile]}>
            <Tile
              label={t(`driver.earnings.${part}`)}
              value={format.money(total[part], currency)}
              variant="strong"
              tone={part === 'net' ? 'green' : 'neutral'}
            />
          </Row>
        ))}
      </Row>
      <WeekBars
        days={days.map(({ date, totals }) => ({ date, net: totalIn(currency, totals).net }))}
        currency={currency}
        chosenDate={day?.date ?? null}
        onChoose={(date) => {
          setPeriod('day');
          setPickedDate(date);
        }}
      />
      <BalanceCard balance={balance ?? { currency, amount: 0, held: 0, payable: 0 }}>
        <Button
          label={t('balance.open')}
          variant="muted"
          compact
          onPress={() => navigation.navigate('Balance', { role: 'DRIVER' })}
        />
      </BalanceCard>
      <EarnedRides
        rides={earnings.rides.filter(
          (ride) => ride.currency === currency && (!day || ride.date === day.date),
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch' },
  // Three fit on most phones. On a narrower one, or with long amounts, the third takes a line of its own.
  tile: { flexGrow: 1, flexBasis: 108 },
  wideTile: { flexBasis: 150 },
});

import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { colors, radius, space } from '../../theme/theme';
import { Row } from '../kit/Stack';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { noonOf } from './noon-of';

const TALLEST = 96;
const SHORTEST = 4;

interface WeekBarsProps {
  days: { date: string; net: number }[];
  currency: Currency;
  /** Null for the whole week. */
  chosenDate: string | null;
  onChoose: (date: string) => void;
}

export function WeekBars({ days, currency, chosenDate, onChoose }: WeekBarsProps): ReactElement {
  const format = useFormat();
  const best = Math.max(...days.map(({ net }) => net));
  return (
    <Row gap="none">
      {days.map(({ date, net }) => {
        const isChosen = date === chosenDate;
        const isLit = isChosen || (chosenDate === null && net > 0);
        const height = net > 0 ? Math.max(SHORTEST, (TALLEST * net) / best) : SHORTEST;
        const weekday = format.weekday(noonOf(date));
        return (
          <Tappable
            key={date}
            role="button"
            aria-label={`${weekday}, ${format.money(net, currency)}`}
            onPress={() => onChoose(date)}
            style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          >
            <View style={styles.slot}>
              <View style={[styles.bar, { height }, isLit && styles.lit]} />
            </View>
            <Text variant="label" color={isChosen ? 'ink' : 'secondary'} maxFontSizeMultiplier={1.2}>
              {weekday}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  pressed: { backgroundColor: colors.muted },
  slot: { width: '64%', height: TALLEST, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.border },
  lit: { backgroundColor: colors.action },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, typography } from '../../theme/theme';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { EndDot } from '../map/EndDot';

interface RouteSummaryProps {
  pickup: { label: string };
  destination: { label: string };
  /** The rider's pickup note. */
  note?: string | null;
  /** The most lines that each address may take. */
  lines?: number;
}

/** The two ends of a trip, joined by a line. */
export function RouteSummary({ pickup, destination, note, lines = 2 }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Row style={styles.end}>
        <View role="img" aria-label={t('booking.pickup')} style={styles.rail}>
          <EndDot end="pickup" size={MARK} />
          <View style={styles.line} />
        </View>
        <Stack gap="none" grow style={styles.spaced}>
          <Text numberOfLines={lines}>{pickup.label}</Text>
          {note ? (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Row style={styles.end}>
        <View role="img" aria-label={t('booking.destination')} style={styles.rail}>
          <EndDot end="destination" size={MARK} />
        </View>
        <Stack grow>
          <Text numberOfLines={lines}>{destination.label}</Text>
        </Stack>
      </Row>
    </Stack>
  );
}

const MARK = 12;

const styles = StyleSheet.create({
  end: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: (typography.body.lineHeight - MARK) / 2 },
  line: { flex: 1, width: 2, marginTop: space.xs, marginBottom: -3, backgroundColor: colors.idle },
  spaced: { paddingBottom: space.sm },
});

import { SEARCH_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { colors, radius } from '../../theme/theme';
import { Row } from '../kit/Stack';
import { Text } from '../kit/Text';

/** Often enough that the bar moves by less than a point at a time. */
const TICK_MS = 250;

/** How much of the search's time has gone. */
export function SearchProgress({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const elapsedMs = Math.min(SEARCH_MS, Math.max(0, useServerNow(TICK_MS) - Date.parse(requestedAt)));
  return (
    <Row>
      <View
        role="progressbar"
        aria-label={t('ride.searching.elapsed')}
        aria-valuemin={0}
        aria-valuemax={SEARCH_MS / SECOND_MS}
        aria-valuenow={Math.floor(elapsedMs / SECOND_MS)}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * elapsedMs) / SEARCH_MS}%` }]} />
      </View>
      <Text variant="captionStrong" color="secondary" numeric>
        {format.timer(elapsedMs / SECOND_MS)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', minWidth: 6, borderRadius: radius.round, backgroundColor: colors.actionPressed },
});

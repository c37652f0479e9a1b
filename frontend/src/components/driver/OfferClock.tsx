import { OFFER_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import { colors, radius } from '../../theme/theme';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

const FRAME_MS = 100;
const URGENT_S = 5;

/** A draining bar, and the seconds left in a ring beside `children`. */
export function OfferClock({ closesAt, children }: { closesAt: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(performance.now()), FRAME_MS);
    return () => clearInterval(timer);
  }, []);

  const leftMs = Math.max(0, closesAt - now);
  const seconds = Math.ceil(leftMs / SECOND_MS);
  const share = Math.min(1, (reducedMotion ? seconds * SECOND_MS : leftMs) / OFFER_MS);
  const colour = seconds <= URGENT_S ? colors.danger : colors.actionPressed;
  return (
    <Stack>
      <View style={styles.track}>
        <View style={[styles.fill, { backgroundColor: colour, transform: [{ scaleX: share }] }]} />
      </View>
      <Row>
        {children}
        <View
          accessible
          role="timer"
          aria-label={t('driver.offer.secondsLeft', { seconds })}
          style={[styles.ring, { borderColor: colour }]}
        >
          <Text variant="title" numeric>
            {seconds}
          </Text>
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, transformOrigin: 'left' },
  ring: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, floating, radius, sizes, space } from '../../theme/theme';
import { Row } from '../kit/Stack';
import { Text } from '../kit/Text';

/** Online or offline, and where. */
export function DutyBadge({ online, place }: { online: boolean; place?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" role="status" style={styles.badge}>
      <View style={[styles.light, { backgroundColor: online ? colors.action : colors.idle }]} />
      <Text variant="captionStrong">{t(online ? 'driver.home.online' : 'driver.home.offline')}</Text>
      {place ? (
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.place}>
          {place}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...floating,
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  light: { width: 10, height: 10, borderRadius: radius.round },
  place: { flexShrink: 1 },
});

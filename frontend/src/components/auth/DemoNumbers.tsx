import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/server-data';
import { space } from '../../theme/theme';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Row } from '../kit/Stack';
import { Text } from '../kit/Text';

/** Under the demo, offers a rider's number and the ready-made driver's. */
export function DemoNumbers({
  sample,
  onPick,
}: {
  sample: string;
  onPick: (phone: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const demo = useConfig().data?.demo;
  if (!demo) return null;
  const look = { variant: 'secondary', compact: true, style: styles.button } as const;
  return (
    <Card tone="blue" style={styles.card}>
      <Text variant="caption" color="blue">
        {t('auth.demo.signIn')}
      </Text>
      <Row gap="sm">
        <Button {...look} label={t('auth.demo.rider')} onPress={() => onPick(sample)} />
        <Button {...look} label={t('auth.demo.driver')} onPress={() => onPick(demo.driverPhone)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  button: { flex: 1, borderWidth: 0 },
});

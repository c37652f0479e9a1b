import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/theme';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast, showToast } from '../kit/Toast';

export function ReferralCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const copy = (): void => {
    Clipboard.setStringAsync(code).then(() => showToast(t('common.copied')), showErrorToast);
  };
  return (
    <Card tone="green" style={styles.ticket}>
      <Row>
        <Stack gap="xs" grow>
          <Text variant="caption" color="green">
            {t('referral.yourCode')}
          </Text>
          <Text variant="display" selectable style={styles.code}>
            {code}
          </Text>
        </Stack>
        <IconButton icon="copy-outline" label={t('referral.copy')} variant="action" onPress={copy} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.actionPressed },
  code: { letterSpacing: 4 },
});

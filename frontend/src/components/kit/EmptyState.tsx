import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { space, type Tone } from '../../theme/theme';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" centered>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
    </Stack>
  );
}

/** Stands in for data that could not be loaded: says why, and offers another try. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xxl },
  action: { paddingHorizontal: space.xxl },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useJustChanged } from '../../hooks/use-just-changed';
import { colors, floating, radius, space } from '../../theme/theme';
import { Appear } from './Appear';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
}

/** A question with two answers. It is open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, children, confirmLabel, onConfirm, onCancel, destructive, busy, error } = props;
  const { t } = useTranslation();
  const isUnread = useJustChanged(confirmLabel);
  return (
    <Overlay label={title} onClose={onCancel} placement="center">
      <Appear fromY={space.xxl} style={styles.dialog}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? (
            <Text color="secondary" aria-live="polite">
              {message}
            </Text>
          ) : null}
          {children}
          {error ? <Notice tone="red" message={error} /> : null}
        </ScrollView>
        <Stack gap="sm">
          <Button
            key={confirmLabel}
            label={confirmLabel}
            disabled={isUnread}
            onPress={onConfirm}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
          />
          <Button label={props.cancelLabel ?? t('common.cancel')} onPress={onCancel} variant="muted" />
        </Stack>
      </Appear>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    ...floating,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    flexShrink: 1,
    gap: space.xl,
    marginBottom: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted strip that stays on the screen. A red one is announced as an error. */
export function Notice({ message, title, tone = 'amber', icon, action }: NoticeProps): ReactElement {
  const { fill, text } = tones[tone];
  const isError = tone === 'red';
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={text} />
      <Stack gap="none" grow>
        {title ? (
          <Text variant="captionStrong" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={text}>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.button },
  action: { maxWidth: '40%', borderWidth: 0 },
});

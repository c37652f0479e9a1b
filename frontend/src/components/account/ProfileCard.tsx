import type { User } from '@ride-hailing/domain/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/theme';
import { displayPhone } from '../auth/phone-entry';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [initial = ''] = user.firstName ?? '';
  return (
    <Row gap="lg">
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="inverse">
          {initial.toUpperCase()}
        </Text>
      </View>
      <Stack gap="none" grow>
        <Text variant="title">{user.firstName}</Text>
        <Text variant="caption" color="secondary" numeric>
          {displayPhone(user.phone)}
        </Text>
      </Stack>
      <IconButton icon="pencil" label={t('account.editName')} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <ProfileSheet field="firstName" value={user.firstName} onClose={() => setIsEditing(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
});

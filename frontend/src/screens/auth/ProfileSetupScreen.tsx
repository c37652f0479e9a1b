import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstNameField } from '../../components/account/FirstNameField';
import { ReferralCodeField } from '../../components/account/ReferralCodeField';
import { useProfileForm } from '../../components/account/use-profile-form';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/kit/Screen';
import { Text } from '../../components/kit/Text';
import { signOut } from '../../services/api/accounts';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, failure } = useProfileForm({ firstName: '', referralCode: '' });
  return (
    <Screen
      title={t('auth.profile.title')}
      footer={<Button label={t('common.continue')} onPress={submit} busy={isSubmitting} />}
    >
      <Text color="secondary">{t('auth.profile.reason')}</Text>
      <FirstNameField control={control} onSubmit={submit} />
      <ReferralCodeField control={control} onSubmit={submit} optional />
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Button label={t('auth.profile.otherNumber')} onPress={() => void signOut()} variant="link" compact />
    </Screen>
  );
}

import { MAX_TYPED_CODE_LENGTH } from '@ride-hailing/domain/text-limits';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../kit/FormField';
import type { ProfileValues } from './use-profile-form';

interface ReferralCodeFieldProps {
  control: Control<ProfileValues>;
  optional?: boolean;
  onSubmit: () => void;
}

export function ReferralCodeField({ control, optional, onSubmit }: ReferralCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="referralCode"
      rules={{ required: !optional && t('referral.codeMissing') }}
      shape={(typed) => typed.replace(/\s/g, '')}
      label={t(optional ? 'auth.profile.referralCode' : 'referral.friendsCode')}
      hint={optional ? t('auth.profile.referralHint') : t('errors.REFERRAL_CLOSED')}
      maxLength={MAX_TYPED_CODE_LENGTH}
      autoFocus={!optional}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

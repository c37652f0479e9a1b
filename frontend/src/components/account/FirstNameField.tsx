import { MAX_FIRST_NAME_LENGTH } from '@ride-hailing/domain/text-limits';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../kit/FormField';
import type { ProfileValues } from './use-profile-form';

interface FirstNameFieldProps {
  control: Control<ProfileValues>;
  onSubmit: () => void;
}

export function FirstNameField({ control, onSubmit }: FirstNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="firstName"
      rules={{ validate: (name) => Boolean(name?.trim()) || t('auth.profile.firstNameMissing') }}
      label={t('auth.profile.firstName')}
      maxLength={MAX_FIRST_NAME_LENGTH}
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../kit/FormSheet';
import { Notice } from '../kit/Notice';
import { showToast } from '../kit/Toast';
import { FirstNameField } from './FirstNameField';
import { ReferralCodeField } from './ReferralCodeField';
import { useProfileForm, type ProfileValues } from './use-profile-form';

const FORMS = {
  firstName: { Input: FirstNameField, title: 'account.editName', saved: 'account.nameSaved' },
  referralCode: { Input: ReferralCodeField, title: 'referral.enterCode', saved: 'referral.codeSaved' },
} as const;

interface ProfileSheetProps {
  field: keyof ProfileValues;
  value?: string | null;
  onClose: () => void;
}

/** Changes one field of Profile setup later on. */
export function ProfileSheet({ field, value, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { Input, title, saved } = FORMS[field];
  const { control, submit, isSubmitting, isDirty, failure } = useProfileForm({ [field]: value ?? '' }, () => {
    showToast(t(saved));
    onClose();
  });
  return (
    <FormSheet
      title={t(title)}
      isDirty={isDirty}
      submit={{ label: t('common.save'), onPress: submit, busy: isSubmitting }}
      onClose={onClose}
    >
      <Input control={control} onSubmit={submit} />
      {failure ? <Notice tone="red" message={failure} /> : null}
    </FormSheet>
  );
}

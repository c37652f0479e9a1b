import { useForm, type Control } from 'react-hook-form';
import { errorText } from '../../i18n/error-text';
import { failedWith } from '../../services/api-error';
import { changeAccount } from '../../services/api/accounts';

export interface ProfileValues {
  firstName?: string;
  referralCode?: string;
}

interface ProfileForm {
  control: Control<ProfileValues>;
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** A failure that is not about one field. */
  failure?: string;
}

/** Saves the first name, a referrer's code, or both: whichever `defaultValues` holds. */
export function useProfileForm(defaultValues: ProfileValues, onSaved?: () => void): ProfileForm {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
  const { isSubmitting, isDirty, errors } = formState;

  const save = async ({ firstName, referralCode }: ProfileValues): Promise<void> => {
    try {
      await changeAccount({ firstName, referralCode: referralCode || undefined });
      onSaved?.();
    } catch (error) {
      const blamesCode = failedWith(error, 'REFERRAL_CODE_NOT_FOUND', 'OWN_REFERRAL_CODE', 'REFERRAL_CLOSED');
      setError(blamesCode ? 'referralCode' : 'root', { message: errorText(error) });
    }
  };

  return {
    control,
    submit: () => void handleSubmit(save)(),
    isSubmitting,
    isDirty,
    failure: errors.root?.message,
  };
}

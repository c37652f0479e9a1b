import type { CodeSent } from '@ride-hailing/domain/api/accounts';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceCountry, useCountries } from '../../components/auth/countries';
import { CountryPicker } from '../../components/auth/CountryPicker';
import { DemoNumbers } from '../../components/auth/DemoNumbers';
import { isValidPhone, samplePhone, shapePhone, type PhoneEntry } from '../../components/auth/phone-entry';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Screen } from '../../components/kit/Screen';
import { errorText } from '../../i18n/error-text';
import { currentLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { ApiError } from '../../services/api-error';
import { requestCode } from '../../services/api/accounts';

/** A refusal to send another code is no failure while the phone has one that works. */
function codeInHand(failure: unknown, last: CodeSent | undefined): CodeSent {
  const { reason, retryInS = 0 } = failure instanceof ApiError ? failure.details : {};
  if (reason?.type !== 'CODE_ALREADY_SENT') throw failure;
  return { ...(last?.phone === reason.phone && last), phone: reason.phone, resendInS: retryInS };
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const countries = useCountries();
  const lastSent = useRef<CodeSent>(undefined);
  const { control, handleSubmit, setError, clearErrors, formState } = useForm<{ entry: PhoneEntry }>({
    defaultValues: { entry: { country: deviceCountry(countries), phone: '' } },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value: entry, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'entry',
    rules: { validate: (typed) => isValidPhone(typed) || t('errors.INVALID_PHONE') },
  });

  const change = (part: Partial<PhoneEntry>): void => {
    clearErrors();
    onChange(shapePhone({ ...entry, ...part }, countries));
  };

  const sendCode = async (): Promise<void> => {
    const { country: countryCode, phone } = entry;
    try {
      const sent = await requestCode({ countryCode, phone, language: currentLanguage() }).catch(
        (failure: unknown) => codeInHand(failure, lastSent.current),
      );
      lastSent.current = sent;
      navigation.navigate('Code', { countryCode, sent });
    } catch (failure) {
      setError('entry', { message: errorText(failure) });
    }
  };
  const submit = (): void => void handleSubmit(sendCode)();

  return (
    <Screen
      footer={
        <>
          <Field
            ref={ref}
            label={t('auth.phone')}
            value={entry.phone}
            onChangeText={(phone) => change({ phone })}
            onSubmitEditing={submit}
            leading={
              <CountryPicker
                countries={countries}
                country={entry.country}
                onChange={(country) => change({ country })}
              />
            }
            placeholder={samplePhone(entry.country)}
            error={error?.message}
            inputMode="tel"
            autoComplete="tel"
          />
          {/* It lights up for a valid number, and can be pressed before that to learn what is wrong. */}
          <Button
            label={t('common.continue')}
            variant={isValidPhone(entry) ? 'primary' : 'muted'}
            onPress={submit}
            busy={formState.isSubmitting}
          />
        </>
      }
    >
      <Welcome />
      <DemoNumbers sample={samplePhone(entry.country)} onPick={(phone) => change({ phone })} />
    </Screen>
  );
}

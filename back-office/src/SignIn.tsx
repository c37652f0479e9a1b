import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from './api/request';
import { keepToken } from './api/session';
import { Form, useSavingForm } from './forms/Form';
import { TextField } from './forms/fields';
import { LanguageButton } from './kit/LanguageButton';

// A header holds printable ASCII only; anything else would fail as if the server were away.
const Credentials = z.object({
  token: z
    .string()
    .trim()
    .min(1)
    .regex(/^[ -~]*$/),
});

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSavingForm(Credentials, { token: '' }, async ({ token }) => {
    await request('GET /ops/cities', { token });
    keepToken(token);
  });
  return (
    <Form form={form} submitLabel={t('signIn.submit')} disposable>
      <TextField name="token" type="password" autoComplete="current-password" hint={t('signIn.hint')} wide />
    </Form>
  );
}

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="sign-in">
      <div className="card">
        <h1 className="brand">{t('name')}</h1>
        <SignInForm />
      </div>
      <LanguageButton />
    </main>
  );
}

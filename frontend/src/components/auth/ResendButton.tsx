import type { CodeSent } from '@ride-hailing/domain/api/accounts';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { currentLanguage } from '../../i18n/language';
import { requestCode } from '../../services/api/accounts';
import { serverNow } from '../../services/server-clock';
import { Button } from '../kit/Button';
import { showErrorToast, showToast } from '../kit/Toast';

interface ResendButtonProps {
  countryCode: string;
  sent: CodeSent;
  onSent: (again: CodeSent) => void;
}

export function ResendButton({ countryCode, sent, onSent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { timer } = useFormat();
  const [sentAt, setSentAt] = useState(serverNow);
  const waitedS = Math.max(0, Math.floor((useServerNow() - sentAt) / SECOND_MS));
  const waitS = sent.resendInS - waitedS;

  const resend = useMutation({
    mutationFn: () => requestCode({ countryCode, phone: sent.phone, language: currentLanguage() }),
    onSuccess: (again) => {
      setSentAt(serverNow());
      showToast(t('auth.code.resent'));
      onSent(again);
    },
    onError: showErrorToast,
  });

  return (
    <Button
      label={waitS > 0 ? t('auth.code.resendIn', { time: timer(waitS) }) : t('auth.code.resend')}
      onPress={() => resend.mutate()}
      disabled={waitS > 0}
      busy={resend.isPending}
      variant="link"
      compact
    />
  );
}

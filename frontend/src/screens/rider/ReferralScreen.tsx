import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSheet } from '../../components/account/ProfileSheet';
import { ReferralCode } from '../../components/account/ReferralCode';
import { ReferralTotals } from '../../components/account/ReferralTotals';
import { useLikelyCity } from '../../components/booking/use-served-cities';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { Stack } from '../../components/kit/Stack';
import { Text } from '../../components/kit/Text';
import { showErrorToast, showToast } from '../../components/kit/Toast';
import { useAccount, useHistory } from '../../hooks/server-data';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { SERVER_URL } from '../../services/server-address';
import { shareText } from '../../services/share';

export function ReferralScreen({ navigation }: ScreenProps<'Referral'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const city = useLikelyCity();
  const user = useAccount();
  const isNewRider = useHistory().data?.every((ride) => ride.status !== 'COMPLETED');
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  if (!user) return null;

  const invite = async (): Promise<void> => {
    const details = { app: t('common.appName'), code: user.referralCode, url: `${SERVER_URL}/app` };
    if ((await shareText(t('referral.invitation', details))) === 'copied') showToast(t('common.copied'));
  };

  return (
    <Screen
      title={t('referral.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('referral.share')}
          icon="share-outline"
          onPress={() => void invite().catch(showErrorToast)}
        />
      }
    >
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="display">
          {t('referral.headline')}
        </Text>
        <Text color="secondary">{t('referral.explanation')}</Text>
        {city && city.referralReward > 0 && (
          <Text variant="strong" color="green">
            {t('referral.reward', {
              city: format.cityName(city),
              amount: format.money(city.referralReward, city.currency),
            })}
          </Text>
        )}
      </Stack>
      <ReferralCode code={user.referralCode} />
      <ReferralTotals user={user} />
      {isNewRider && !user.referredBy && (
        <Button
          label={t('referral.enterCode')}
          onPress={() => setIsEnteringCode(true)}
          variant="link"
          compact
        />
      )}
      {isEnteringCode && <ProfileSheet field="referralCode" onClose={() => setIsEnteringCode(false)} />}
    </Screen>
  );
}

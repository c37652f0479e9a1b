import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { AddCardButton } from '../../components/payments/AddCardButton';
import { MethodList } from '../../components/payments/MethodList';
import { useCardAcceptance } from '../../components/payments/use-card-acceptance';
import { usePaymentMethods } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingDraft } from '../../store/booking-draft';

export function PaymentMethodsScreen({ navigation, route }: ScreenProps<'PaymentMethods'>): ReactElement {
  const { t } = useTranslation();
  const rideCityId = route.params?.cityId;
  const { data: methods, error, refetch } = usePaymentMethods();
  const { cityId, acceptsCards } = useCardAcceptance(rideCityId);
  const chooseForRide = rideCityId
    ? (paymentMethodId: string): void => {
        useBookingDraft.setState({ paymentMethodId });
        navigation.goBack();
      }
    : undefined;

  return (
    <Screen
      title={t('payments.title')}
      onBack={navigation.goBack}
      footer={acceptsCards && <AddCardButton cityId={cityId} onSaved={chooseForRide} />}
    >
      {methods && acceptsCards !== undefined ? (
        <MethodList methods={methods} acceptsCards={acceptsCards} onChosenForRide={chooseForRide} />
      ) : error ? (
        <LoadFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton rows={2} height={80} />
      )}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { CardSheet } from '../../components/payments/CardSheet';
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
  const [isAdding, setIsAdding] = useState(false);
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
      footer={
        acceptsCards && <Button label={t('payments.addCard')} icon="add" onPress={() => setIsAdding(true)} />
      }
    >
      {methods && acceptsCards !== undefined ? (
        <MethodList methods={methods} acceptsCards={acceptsCards} onChosenForRide={chooseForRide} />
      ) : error ? (
        <LoadFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton rows={2} height={80} />
      )}
      {isAdding && <CardSheet cityId={cityId} onSaved={chooseForRide} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { completeDraft, stepTo, takePlace } from '../../components/booking/booking-steps';
import { PinPicker } from '../../components/booking/PinPicker';
import { usePickup } from '../../components/booking/use-pickup';
import { useLikelyCity } from '../../components/booking/use-served-cities';
import { LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { useCities } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingDraft } from '../../store/booking-draft';

export function PickOnMapScreen({ navigation, route }: ScreenProps<'PickOnMap'>): ReactElement {
  const { end, place } = route.params;
  const pickup = usePickup();
  const destination = useBookingDraft((draft) => draft.destination);
  const likelyCity = useLikelyCity();
  const { error, refetch } = useCities();
  const [own, other] = end === 'pickup' ? [pickup.place, destination] : [destination, pickup.place];
  const start = place ?? own ?? (other && { lat: other.lat, lng: other.lng }) ?? likelyCity?.centre;

  if (!start) {
    return (
      <Screen onBack={navigation.goBack}>
        {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <Skeleton height={240} />}
      </Screen>
    );
  }
  return (
    <PinPicker
      end={end}
      start={start}
      city={end === 'destination' ? pickup.city : undefined}
      onBack={navigation.goBack}
      onConfirm={(pinned) => {
        takePlace(end, { ...pinned, district: pinned.label === place?.label ? place?.district : null });
        navigation.dispatch(stepTo(completeDraft(pickup.devicePlace)));
      }}
    />
  );
}

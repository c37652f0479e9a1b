import type { ReactElement } from 'react';
import { AwaitingCities } from '../../components/booking/AwaitingCities';
import { completeDraft, stepTo, takePlace } from '../../components/booking/booking-steps';
import { pinForTyped, type PinStart } from '../../components/booking/pin-start';
import { PinPicker } from '../../components/booking/PinPicker';
import { usePickup } from '../../components/booking/use-pickup';
import { useLikelyCity } from '../../components/booking/use-served-cities';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingDraft } from '../../store/booking-draft';

export function PickOnMapScreen({ navigation, route }: ScreenProps<'PickOnMap'>): ReactElement {
  const { end, typed } = route.params;
  const pickup = usePickup();
  const destination = useBookingDraft((draft) => draft.destination);
  const likelyCity = useLikelyCity();
  const [own, other] = end === 'pickup' ? [pickup.place, destination] : [destination, pickup.place];
  const around = own ?? (other && { lat: other.lat, lng: other.lng }) ?? likelyCity?.centre;
  const start: PinStart | undefined =
    route.params.start ?? (around && typed ? pinForTyped(around, typed) : around);

  if (!start) return <AwaitingCities onBack={navigation.goBack} />;
  return (
    <PinPicker
      end={end}
      start={start}
      city={end === 'destination' ? pickup.city : undefined}
      onBack={navigation.goBack}
      onConfirm={(pinned) => {
        takePlace(end, { ...pinned, district: pinned.label === start.label ? start.district : null });
        navigation.dispatch(stepTo(completeDraft(pickup)));
      }}
    />
  );
}

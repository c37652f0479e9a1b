import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PlaceFinder } from '../../components/booking/PlaceFinder';
import { SavedPlaceRows } from '../../components/booking/SavedPlaces';
import { DestinationPreviewSheet } from '../../components/ride/DestinationPreviewSheet';
import { useCity } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';
import { useLivePosition } from '../../store/live-position';
import { useCurrentRide } from '../../store/ride';

export function ChangeDestinationScreen({
  navigation,
}: ScreenProps<'ChangeDestination'>): ReactElement | null {
  const { t } = useTranslation();
  const ride = useCurrentRide();
  const city = useCity(ride?.cityId);
  const [destination, setDestination] = useState<PlaceInput | null>(null);
  // Held, so that the list does not change under a finger as the car moves.
  const [carAt] = useState(() => useLivePosition.getState().position);
  const isCancelled = ride?.status === 'CANCELLED';

  useEffect(() => {
    if (isCancelled) navigation.goBack();
  }, [isCancelled, navigation]);

  const choose = ({ lat, lng, label }: PlaceInput): void => {
    Keyboard.dismiss();
    setDestination({ lat, lng, label });
  };

  if (!ride || !isUnderWay(ride.status)) return null;
  return (
    <>
      <PlaceFinder
        title={t('ride.change.title')}
        city={city}
        near={(ride.startedAt && carAt) || ride.pickup}
        staysInCity
        current={ride.destination}
        onChoose={choose}
        onBack={navigation.goBack}
      >
        <SavedPlaceRows onChoose={choose} />
      </PlaceFinder>
      {destination && (
        <DestinationPreviewSheet
          ride={ride}
          destination={destination}
          onClose={() => setDestination(null)}
          onChanged={navigation.goBack}
        />
      )}
    </>
  );
}

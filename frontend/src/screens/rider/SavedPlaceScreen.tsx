import type { Place } from '@ride-hailing/domain/api/common';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AwaitingCities } from '../../components/booking/AwaitingCities';
import { PlaceFinder } from '../../components/booking/PlaceFinder';
import { useSavedPlaces } from '../../components/booking/use-saved-places';
import { useLikelyCity, useServedCities } from '../../components/booking/use-served-cities';
import { useWhereabouts } from '../../components/booking/use-whereabouts';
import { ActionDialog } from '../../components/kit/ActionDialog';
import { ListRow } from '../../components/kit/ListRow';
import { showToast } from '../../components/kit/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { removeSavedPlace, savePlace } from '../../services/api/saved-places';
import { forgetPlaces } from '../../store/recent-places';

/** Sets, changes or removes Home or Work. */
export function SavedPlaceScreen({ navigation, route }: ScreenProps<'SavedPlace'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const cities = useServedCities();
  const likelyCity = useLikelyCity();
  const device = useWhereabouts();
  const saved = useSavedPlaces()?.find((place) => place.kind === kind);
  const [toSave, setToSave] = useState<Place | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  const near = (device.city && device.position) ?? saved ?? null;
  const current = saved ?? near ?? likelyCity?.centre;
  if (!current) return <AwaitingCities onBack={navigation.goBack} />;

  const save = async (place: Place): Promise<void> => {
    await savePlace(kind, place);
    showToast(t('account.places.saved'));
    navigation.goBack();
  };
  const remove = async (place: Place): Promise<void> => {
    await removeSavedPlace(kind);
    forgetPlaces(place);
    showToast(t('account.places.removed'));
    navigation.goBack();
  };

  return (
    <>
      <PlaceFinder
        title={t(`account.places.${kind}.title`)}
        wording={{ field: t('account.places.field'), confirm: t('common.continue') }}
        city={near ? cityAt(cities, near) : likelyCity}
        {...{ near, current }}
        onChoose={({ lat, lng, label = t('booking.pinnedPoint') }) => {
          Keyboard.dismiss();
          setToSave({ lat, lng, label });
        }}
        onBack={navigation.goBack}
      >
        {saved && (
          <ListRow
            icon="trash-outline"
            tone="red"
            title={t('account.places.remove')}
            subtitle={saved.label}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </PlaceFinder>
      {toSave && (
        <ActionDialog
          title={t(`account.places.${kind}.question`)}
          message={toSave.label}
          confirmLabel={t('account.places.save')}
          action={() => save(toSave)}
          onClose={() => setToSave(null)}
        />
      )}
      {isRemoving && saved && (
        <ActionDialog
          title={t('account.places.removeQuestion')}
          message={saved.label}
          confirmLabel={t('common.delete')}
          destructive
          action={() => remove(saved)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hideRide } from '../../services/api/rides';
import { draftAgain } from '../../store/booking-draft';
import { forgetTrip } from '../../store/recent-places';
import { ActionDialog } from '../kit/ActionDialog';
import { ListRow } from '../kit/ListRow';
import { Stack } from '../kit/Stack';
import { showToast } from '../kit/Toast';

export function TripActions({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  const bookAgain = (): void => {
    draftAgain({ ...ride, paymentMethodId: null });
    navigation.navigate('FareOptions');
  };

  const remove = async (): Promise<void> => {
    await hideRide(ride.id);
    forgetTrip(ride);
    showToast(t('trips.detail.deleted'));
    navigation.goBack();
  };

  return (
    <Stack gap="none">
      <ListRow icon="repeat" title={t('trips.detail.bookAgain')} chevron onPress={bookAgain} />
      {actionOn(ride, 'HIDE') && (
        <ListRow
          icon="trash-outline"
          tone="red"
          title={t('trips.detail.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <ActionDialog
          title={t('trips.detail.deleteQuestion')}
          message={t('trips.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          destructive
          action={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Stack>
  );
}

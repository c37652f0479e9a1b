import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { CancelRide } from './CancelRide';
import { DriverDetails } from './DriverDetails';
import { Overrun } from './Overrun';
import { QuotedPrice } from './QuotedPrice';
import type { RideSheetProps } from './ride-sheet-props';
import { RouteSummary } from './RouteSummary';
import { ShareTrip } from './ShareTrip';

/** From acceptance to the end of the trip. */
export function UnderWaySheet({ ride, onHeightChange }: RideSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnTrip = ride.status === 'IN_PROGRESS';
  return (
    <Sheet
      restingShare={0.59}
      onHeightChange={onHeightChange}
      footer={isOnTrip ? <ShareTrip rideId={ride.id} isMain /> : <CancelRide ride={ride} />}
    >
      <Overrun ride={ride} />
      {ride.driver && <DriverDetails driver={ride.driver} />}
      {!isOnTrip && <ShareTrip rideId={ride.id} />}
      <RouteSummary
        pickup={ride.pickup}
        destination={ride.destination}
        note={isOnTrip ? null : ride.pickupNote}
        lines={1}
      />
      <Button
        label={t('ride.change.title')}
        icon="pencil"
        variant="muted"
        compact
        onPress={() => navigation.navigate('ChangeDestination')}
      />
      <QuotedPrice ride={ride} />
    </Sheet>
  );
}

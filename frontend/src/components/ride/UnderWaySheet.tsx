import { useNavigation } from '@react-navigation/native';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, typography } from '../../theme/theme';
import { IconButton } from '../kit/IconButton';
import { Sheet } from '../kit/Sheet';
import { Row, Stack } from '../kit/Stack';
import { CancelRide } from './CancelRide';
import { DriverDetails } from './DriverDetails';
import { Overrun } from './Overrun';
import { isPriceAdjusted, QuotedPrice } from './QuotedPrice';
import type { RideSheetProps } from './ride-sheet-props';
import { RouteSummary } from './RouteSummary';
import { ShareTrip } from './ShareTrip';

/** From acceptance to the end of the trip. */
export function UnderWaySheet({ ride, onHeightChange }: RideSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnTrip = ride.status === 'IN_PROGRESS';
  const mayCancel = actionOn(ride, 'CANCEL') !== undefined;
  const share = actionOn(ride, 'SHARE') && <ShareTrip rideId={ride.id} isMain={!mayCancel} />;
  return (
    <Sheet
      restingShare={isPriceAdjusted(ride) ? 0.66 : 0.59}
      onHeightChange={onHeightChange}
      footer={
        <>
          <QuotedPrice ride={ride} place="footer" />
          {mayCancel ? <CancelRide ride={ride} /> : share}
        </>
      }
    >
      <Overrun ride={ride} />
      {ride.driver && <DriverDetails driver={ride.driver} />}
      {mayCancel && share}
      <Row gap="sm" style={styles.route}>
        <Stack grow>
          <RouteSummary
            pickup={ride.pickup}
            destination={ride.destination}
            note={isOnTrip ? null : ride.pickupNote}
            lines={1}
          />
        </Stack>
        {actionOn(ride, 'CHANGE_DESTINATION') && (
          <IconButton
            icon="create-outline"
            variant="plain"
            style={styles.edit}
            label={t('ride.change.title')}
            onPress={() => navigation.navigate('ChangeDestination')}
          />
        )}
      </Row>
      <QuotedPrice ride={ride} place="body" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  route: { alignItems: 'flex-end' },
  // Level with the destination's line.
  edit: { marginVertical: (typography.body.lineHeight - sizes.touch) / 2 },
});

import type { Ride } from '@ride-hailing/domain/api/rides';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/server-data';
import { MapOverlay } from '../kit/MapOverlay';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { RideMap } from '../map/RideMap';
import { useMapInset } from '../map/use-map-inset';
import { DutyNotices } from './DutyNotices';
import { legOf } from './leg';
import { LegCard } from './LegCard';
import { NextStepButton } from './NextStepButton';
import { OWN_CAR } from './own-car';
import { RiderRow } from './RiderRow';
import { SimulateDriveChip } from './SimulateDriveChip';
import { UnsentStep } from './UnsentStep';
import { WaysOut } from './WaysOut';

interface TripUnderWayProps {
  /** As far as the driver has taken it. */
  ride: Ride;
  unsent: 'arrive' | 'start' | null;
  isEnding: boolean;
  onEnd: () => void;
}

/** From acceptance to End: the way on the map, and the one next step. */
export function TripUnderWay({ ride, unsent, isEnding, onEnd }: TripUnderWayProps): ReactElement {
  const { t } = useTranslation();
  const demo = useConfig().data?.demo;
  const { inset, onTopLayout, onSheetHeight } = useMapInset();
  const { to, route } = legOf(ride);
  const isOnTrip = ride.status === 'IN_PROGRESS';
  const isRerouted = useDestinationMoved(ride);

  return (
    <View style={styles.screen}>
      <RideMap
        focus={[to]}
        inset={inset}
        route={route?.polyline}
        pickup={isOnTrip ? null : ride.pickup}
        destination={isOnTrip ? ride.destination : null}
        car={{ feed: OWN_CAR, tone: isOnTrip ? 'blue' : 'green' }}
      />
      <MapOverlay onLayout={onTopLayout}>
        <LegCard ride={ride} />
        <DutyNotices />
        {demo && route && (
          <SimulateDriveChip polyline={route.polyline} durationS={isOnTrip ? demo.tripS : demo.approachS} />
        )}
      </MapOverlay>
      <Sheet
        restingShare={0.6}
        onHeightChange={onSheetHeight}
        footer={<NextStepButton key={ride.status} ride={ride} isEnding={isEnding} onEnd={onEnd} />}
      >
        {unsent && <UnsentStep ride={ride} step={unsent} />}
        <RiderRow ride={ride} />
        {isRerouted && (
          <Notice
            tone="blue"
            icon="flag"
            title={t('driver.trip.destinationChanged')}
            message={ride.destination.label}
          />
        )}
        {!isOnTrip && ride.pickupNote ? (
          <Notice tone="neutral" icon="chatbubble-ellipses-outline" message={ride.pickupNote} />
        ) : null}
        {!isOnTrip && <WaysOut ride={unsent ? { ...ride, status: 'ACCEPTED' } : ride} />}
      </Sheet>
    </View>
  );
}

/** Whether the destination is no longer the one accepted. */
function useDestinationMoved({ destination: { lat, lng }, destinationChanged }: Ride): boolean {
  const [first] = useState({ lat, lng });
  return lat !== first.lat || lng !== first.lng || destinationChanged;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

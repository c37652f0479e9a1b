import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { keepAvailability } from '../../services/driver/availability';
import { watchForLateCash } from '../../services/driver/cash-to-collect';
import { followOffers } from '../../services/driver/offers';
import { publishPositions } from '../../services/driver/pings';
import { forgetEndedTrips } from '../../services/driver/trip-steps';
import { startLocating } from '../../services/location';
import { stopAll } from '../../services/stop-all';
import { rideBeingDriven, useDriver } from '../../store/driver';
import { useRideStore } from '../../store/ride';

const DUTIES = [keepAvailability, followOffers, publishPositions, forgetEndedTrips, watchForLateCash];

/** What runs for a signed-in driver on every screen. It draws nothing. */
export function DriverDuty(): ReactElement | null {
  const isOnline = useDriver((state) => state.online);
  const isDriving = useRideStore((state) => rideBeingDriven(state) !== null);

  useEffect(() => stopAll(DUTIES.map((begin) => begin())), []);

  return isOnline || isDriving ? <AtWork /> : null;
}

/** Positions are published in the foreground only, so the screen must not lock. */
function AtWork(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(startLocating, []);
  return null;
}

import { devicePosition, useDeviceLocation } from '../../store/device-location';
import { carFeedOf } from '../map/car-feed';

/** The driver's own car, straight from the sensor. */
export const OWN_CAR = carFeedOf(useDeviceLocation, devicePosition);

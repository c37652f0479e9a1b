import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { createSessionStore } from './session-stores';

export type TripEnd = 'pickup' | 'destination';

/** The ride that is being put together. */
export interface BookingDraft {
  /** Null while the pickup follows the device. */
  pickup: PlaceInput | null;
  /** The pickup is the device's position, held still for pricing, and not the rider's own choice. */
  pickupIsDevice: boolean;
  destination: PlaceInput | null;
  pickupNote: string;
  kind: ServiceKind | null;
  /** Null means the favorite. */
  paymentMethodId: string | null;
  splitCount: number;
}

const EMPTY_DRAFT: BookingDraft = {
  pickup: null,
  pickupIsDevice: false,
  destination: null,
  pickupNote: '',
  kind: null,
  paymentMethodId: null,
  splitCount: 1,
};

export const useBookingDraft = createSessionStore(EMPTY_DRAFT);

export function choosePlace(end: TripEnd, { lat, lng, label }: PlaceInput): void {
  const place = { lat, lng, label };
  useBookingDraft.setState(
    end === 'pickup' ? { pickup: place, pickupIsDevice: false } : { destination: place },
  );
}

/** Holds the device's position as the pickup, unless the rider chose one. */
export function holdDevicePickup(place: PlaceInput): void {
  const { pickup, pickupIsDevice } = useBookingDraft.getState();
  if (!pickup || pickupIsDevice) movePickupToDevice(place);
}

/** Unlike `holdDevicePickup`, this replaces a pickup that the rider chose. */
export function movePickupToDevice(place: PlaceInput): void {
  useBookingDraft.setState({ pickup: place, pickupIsDevice: true });
}

export function followDevice(): void {
  useBookingDraft.setState({ pickup: null, pickupIsDevice: false });
}

/** `pickup` is the one on screen, which may be the device's position. */
export function swapEnds(pickup: PlaceInput | null): void {
  useBookingDraft.setState(({ destination }) => ({
    pickup: destination,
    pickupIsDevice: false,
    destination: pickup,
  }));
}

/** A new search from Home: the last destination, note, payment and split go. A pickup stays if the rider chose it. */
export function abandonTrip(): void {
  if (useBookingDraft.getState().pickupIsDevice) followDevice();
  useBookingDraft.setState({ destination: null, pickupNote: '', paymentMethodId: null, splitCount: 1 });
}

export interface ChosenTrip {
  pickup: PlaceInput;
  destination: PlaceInput;
  pickupNote: string | null;
  kind: ServiceKind;
  paymentMethodId: string | null;
  splitCount: number;
}

/** Fills the draft from an earlier ride, to book it again. */
export function draftAgain(ride: ChosenTrip): void {
  const { pickup, destination, kind, paymentMethodId, splitCount } = ride;
  const pickupNote = ride.pickupNote ?? '';
  useBookingDraft.setState({
    ...EMPTY_DRAFT,
    pickup,
    destination,
    pickupNote,
    kind,
    paymentMethodId,
    splitCount,
  });
}

export function clearBookingDraft(): void {
  useBookingDraft.setState(EMPTY_DRAFT);
}

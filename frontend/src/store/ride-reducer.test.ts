import type { Ride } from '@ride-hailing/domain/api/rides';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { acceptedAt, completedAt, requestedAt } from '../testing/samples';
import { withPayment } from './migrate-payment';
import { reduceRide, type CopySource, type RideEvent } from './ride-reducer';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const DISMISS = { type: 'dismissed' } as const;
const copy = (role: Role, ride: Ride, source: CopySource = 'update') =>
  ({ type: 'copy', ride, role, source, now: NOW }) as const;

const accepted = acceptedAt(NOW);
const completed = withPayment(completedAt(NOW), 'DRIVER');
const next = { ...acceptedAt(NOW + 1000), id: 'next' };
const lateCash = withPayment({ ...completed, id: 'late', version: 7, paymentStatus: 'CARRIED' }, 'DRIVER');
const nobody: Ride = { ...requestedAt(NOW), version: 2, status: 'NO_DRIVER' };

test.each<[string, RideEvent[], Ride | null]>([
  ['an older copy changes nothing', [copy('RIDER', accepted), copy('RIDER', requestedAt(NOW))], accepted],
  ['an active ride cannot be dismissed', [copy('RIDER', accepted), DISMISS], accepted],
  [
    'a ride that the server does not know goes',
    [copy('RIDER', accepted), { type: 'notFound', rideId: 'ride' }],
    null,
  ],
  [
    'a late copy of the last ride does not hide this one',
    [copy('DRIVER', next), copy('DRIVER', accepted)],
    next,
  ],
  ['a past ride that is read stays off screen', [copy('RIDER', completed)], null],
  ['a booking that already found nobody is shown', [copy('RIDER', nobody, 'booking')], nobody],
  ['late cash comes up', [copy('DRIVER', lateCash)], lateCash],
  ['…but once', [copy('DRIVER', lateCash), DISMISS, copy('DRIVER', lateCash)], null],
  ['…and not over a trip', [copy('DRIVER', accepted), copy('DRIVER', lateCash)], accepted],
  ['…or over other cash', [copy('DRIVER', completed), copy('DRIVER', lateCash)], completed],
])('%s', (_, events, shown) => {
  expect(events.reduce(reduceRide, { ride: null, versions: [] }).ride).toBe(shown);
});

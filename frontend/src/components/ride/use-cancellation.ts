import type { Ride } from '@ride-hailing/domain/api/rides';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '../../i18n/i18n';
import { cancelRide } from '../../services/api/rides';
import { haptic } from '../../services/haptics';
import { dismissRide } from '../../store/ride';
import { showToast } from '../kit/Toast';

/** Takes whether the rider agreed to a fee. A free cancellation leads straight home; any other has more to say. */
export function useCancellation(rideId: string): UseMutationResult<Ride, Error, boolean> {
  return useMutation({
    mutationFn: (acceptFee: boolean) => cancelRide(rideId, { acceptFee }),
    onSuccess: (ride) => {
      haptic('warning');
      if (ride.cancelledBy !== 'RIDER' || ride.cancellationFee > 0) return;
      dismissRide();
      showToast(i18n.t('ride.cancel.done'), 'info');
    },
  });
}

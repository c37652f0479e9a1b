import type { Fix } from '@ride-hailing/domain/api/common';
import type { DutyState } from '@ride-hailing/domain/api/events';
import { isOffline } from '../../store/connection';
import { rideBeingDriven, useDriver } from '../../store/driver';
import { postFixes } from '../api/duty';
import { applyRide } from '../apply-ride';
import { resyncRide } from '../resync';
import { socket } from '../socket';
import { stopIfRefused } from './availability';
import { closeOffer, openOffer } from './offers';

let isPosting = false;
let hasFailed = false;

/**
 * Sends a ping without the socket, and takes from the reply what the socket would have said. One goes at a time, and
 * none to a server that is known to be away. Returns whether they are getting through.
 */
export function pingOverHttp(fix: Fix | null): boolean {
  if (!isPosting && !isOffline()) void post(fix);
  return !hasFailed;
}

async function post(fix: Fix | null): Promise<void> {
  isPosting = true;
  try {
    const state = await postFixes(fix ? [fix] : []);
    hasFailed = false;
    // A socket that has opened meanwhile has newer news.
    if (!socket.connected) follow(state);
  } catch (error) {
    hasFailed = true;
    stopIfRefused(error);
  } finally {
    isPosting = false;
  }
}

function follow({ online, offer, ride }: DutyState): void {
  if (offer) openOffer(offer);
  else closeOffer();
  const held = rideBeingDriven();
  if (ride) applyRide(ride);
  if (held && held.id !== ride?.id) void resyncRide();
  // Only the socket can put a driver online again, which it does when it is back.
  if (!online && !ride && useDriver.getState().online) hasFailed = true;
}

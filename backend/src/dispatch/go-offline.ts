import { setOffline } from '../fleet/set-online';
import type { Identity } from '../platform/identity';
import type { RidesContext } from '../rides/context';
import { withdrawOffer } from './continue-search';

/** An open offer goes to the next driver at once. */
export async function goOffline(ctx: RidesContext, phone: Identity): Promise<void> {
  if (await setOffline(ctx, phone)) await ctx.db.transaction((tx) => withdrawOffer(ctx, tx, phone.userId));
}

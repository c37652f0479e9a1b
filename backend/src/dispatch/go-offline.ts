import { setOffline } from '../fleet/set-online';
import type { Identity } from '../platform/identity';
import type { DispatchContext } from './context';
import { withdrawOffer } from './pass-on-offer';

/** An open offer goes to the next driver at once. */
export async function goOffline(ctx: DispatchContext, phone: Identity): Promise<void> {
  if (!(await setOffline(ctx, phone))) return;
  const ride = await ctx.db.transaction((tx) => withdrawOffer(ctx, tx, phone.userId));
  if (ride) await ctx.matcher.match(ride.cityId);
}

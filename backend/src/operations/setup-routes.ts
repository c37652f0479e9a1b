import { invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { ensureUser } from '../accounts/ensure-user';
import { users } from '../accounts/tables';
import { cityView } from '../areas/city-directory';
import { applySuspension } from '../dispatch/suspend-driver';
import type { ErasureContext } from '../erasure/context';
import { inheritDebts } from '../erasure/inherit-debts';
import { driverView, findDriver } from '../fleet/drivers';
import { saveDriver } from '../fleet/save-driver';
import { isoTime } from '../platform/clock';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { saveFareRule } from '../pricing/save-fare-rule';
import { logChange } from './log-change';
import { saveCity } from './save-city';

export function registerSetupRoutes(app: Http, ctx: ErasureContext): void {
  serve(app, 'PUT /ops/drivers', async ({ body: { phone, firstName, onlyIfNew, version, ...record } }) => {
    const driver = await ctx.db.transaction(async (tx) => {
      const { user, created } = await ensureUser(ctx, tx, phone);
      if (onlyIfNew && (await findDriver(tx, user.id)))
        throw invalidField('phone', { type: 'DRIVER_EXISTS' });
      if (created) await inheritDebts(ctx, tx, user);
      await tx.orm.update(users).set({ firstName }).where(eq(users.id, user.id));
      const saved = await saveDriver(ctx, tx, { ...record, userId: user.id }, version);
      if (saved.verificationStatus !== 'VERIFIED') await applySuspension(ctx, tx, user.id);
      await logChange(ctx, tx, 'SAVE_DRIVER', {
        ...record,
        vehicle: undefined,
        trainingCompletedAt: isoTime(saved.trainingCompletedAt),
        lastCheckAt: isoTime(saved.lastCheckAt),
        userId: user.id,
      });
      return saved;
    });
    return { ...(await driverView(ctx, driver)), version: driver.version };
  });
  serve(app, 'PUT /ops/fare-rules', async ({ body }) => {
    const rule = await ctx.db.transaction((tx) =>
      logChange(ctx, tx, 'SAVE_FARE_RULE', body).then(() => saveFareRule(tx, body)),
    );
    await ctx.tariffs.announceEdit();
    return rule;
  });
  serve(app, 'PUT /ops/cities/:id', async ({ params: { id }, body }) => {
    const city = await ctx.db.transaction((tx) =>
      logChange(ctx, tx, 'SAVE_CITY', { id, ...body }).then(() => saveCity(tx, id, body)),
    );
    await ctx.cities.announceEdit();
    return { ...cityView(city), version: city.version };
  });
}

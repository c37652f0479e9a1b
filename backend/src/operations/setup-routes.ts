import { City } from '@ride-hailing/domain/api/areas';
import { CityId } from '@ride-hailing/domain/api/common';
import { Driver } from '@ride-hailing/domain/api/drivers';
import { CityInput, DriverInput } from '@ride-hailing/domain/api/operations';
import { FareRule } from '@ride-hailing/domain/api/pricing';
import { invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ensureUser } from '../accounts/ensure-user';
import { users } from '../accounts/tables';
import { cityView } from '../areas/city-directory';
import { applySuspension } from '../dispatch/suspend-driver';
import { inheritDebts } from '../erasure/inherit-debts';
import { driverView, findDriver } from '../fleet/drivers';
import { saveDriver } from '../fleet/save-driver';
import { isoTime } from '../platform/clock';
import type { Http } from '../platform/http/create-http';
import { saveFareRule } from '../pricing/save-fare-rule';
import type { RidesContext } from '../rides/context';
import { logChange } from './log-change';
import { saveCity } from './save-city';
import { tags } from './tags';

export function registerSetupRoutes(app: Http, ctx: RidesContext): void {
  app.put(
    '/ops/drivers',
    { schema: { summary: 'Add or change a driver', tags, body: DriverInput, response: { 200: Driver } } },
    async ({ body: { phone, firstName, onlyIfNew, ...record } }) => {
      const driver = await ctx.db.transaction(async (tx) => {
        const { user, created } = await ensureUser(ctx, tx, phone);
        if (onlyIfNew && (await findDriver(tx, user.id))) throw invalidField('phone', 'is a driver already');
        if (created) await inheritDebts(ctx, tx, user);
        await tx.orm.update(users).set({ firstName }).where(eq(users.id, user.id));
        const saved = await saveDriver(ctx, tx, { ...record, userId: user.id });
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
      return driverView(ctx, driver);
    },
  );
  app.put(
    '/ops/fare-rules',
    { schema: { summary: 'Set a tariff', tags, body: FareRule, response: { 200: FareRule } } },
    async ({ body }) => {
      const rule = await ctx.db.transaction((tx) =>
        logChange(ctx, tx, 'SAVE_FARE_RULE', body).then(() => saveFareRule(tx, body)),
      );
      await ctx.tariffs.announceEdit();
      return rule;
    },
  );
  app.put(
    '/ops/cities/:id',
    {
      schema: {
        summary: 'Add or change a city',
        tags,
        params: z.object({ id: CityId }),
        body: CityInput,
        response: { 200: City },
      },
    },
    async ({ params: { id }, body }) => {
      const city = await ctx.db.transaction((tx) =>
        logChange(ctx, tx, 'SAVE_CITY', { id, ...body }).then(() => saveCity(tx, id, body)),
      );
      await ctx.cities.announceEdit();
      return cityView(city);
    },
  );
}

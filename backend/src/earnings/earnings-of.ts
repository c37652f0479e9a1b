import { TZDate } from '@date-fns/tz';
import type { Earnings, EarningsTotal } from '@ride-hailing/domain/api/drivers';
import { toMajor } from '@ride-hailing/domain/money';
import { found } from '@ride-hailing/domain/refusal';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { CURRENCIES, type Currency } from '@ride-hailing/domain/vocabulary';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { and, desc, eq, gt, gte, or } from 'drizzle-orm';
import { findDriver } from '../fleet/drivers';
import { balancesOf } from '../ledger/balances';
import { isoTime } from '../platform/clock';
import type { RidesContext } from '../rides/context';
import { rides, type RideRow } from '../rides/tables';

const LISTED_RIDES = 50;

const dateOf = (time: Date): string => lightFormat(time, 'yyyy-MM-dd');

function totalOf(currency: Currency, paid: RideRow[]): EarningsTotal {
  const grossMinor = paid.reduce((total, ride) => total + (ride.fare?.fareMinor ?? ride.feeMinor), 0);
  const netMinor = paid.reduce((total, ride) => total + (ride.driverNetMinor ?? 0), 0);
  const major = (amountMinor: number): number => toMajor(amountMinor, currency);
  return {
    currency,
    gross: major(grossMinor),
    commission: major(grossMinor - netMinor),
    net: major(netMinor),
  };
}

function totalsOf(paid: RideRow[]): EarningsTotal[] {
  return CURRENCIES.flatMap((currency) => {
    const inCurrency = paid.filter((ride) => ride.tariff.currency === currency);
    return inCurrency.length > 0 ? totalOf(currency, inCurrency) : [];
  });
}

/** A ride counts on its end date in its own city's time zone; today and the week are those of the driver's city. */
export async function earningsOf(ctx: RidesContext, driverId: string): Promise<Earnings> {
  const driver = found(await findDriver(ctx.db, driverId));
  const now = new TZDate(ctx.clock.now(), ctx.cities.get(driver.cityId).timeZone);
  const monday = startOfISOWeek(now);
  const dates = Array.from({ length: 7 }, (_, day) => dateOf(addDays(monday, day)));
  const earned = or(eq(rides.status, 'COMPLETED'), gt(rides.driverNetMinor, 0));
  const recent = await ctx.db.orm
    .select()
    .from(rides)
    .where(and(eq(rides.driverId, driverId), gte(rides.endedAt, monday.getTime() - DAY_MS), earned))
    .orderBy(desc(rides.endedAt));
  const week = recent
    .map((ride) => ({
      ...ride,
      date: dateOf(new TZDate(ride.endedAt!, ctx.cities.get(ride.cityId).timeZone)),
    }))
    .filter(({ date }) => dates.includes(date));
  const totalsOn = (date: string): EarningsTotal[] => totalsOf(week.filter((ride) => ride.date === date));

  return {
    today: totalsOn(dateOf(now)),
    week: totalsOf(week),
    days: dates.map((date) => ({ date, isToday: date === dateOf(now), totals: totalsOn(date) })),
    rides: week.slice(0, LISTED_RIDES).map((ride) => ({
      ...totalOf(ride.tariff.currency, [ride]),
      id: ride.id,
      date: ride.date,
      endedAt: isoTime(ride.endedAt!),
      destinationLabel: ride.destination.label,
      paymentType: ride.paymentType,
    })),
    balances: (await balancesOf(ctx.db, driverId, 'DRIVER')).map(({ currency, amountMinor, heldMinor }) => ({
      currency,
      amount: toMajor(amountMinor, currency),
      held: toMajor(heldMinor, currency),
    })),
  };
}

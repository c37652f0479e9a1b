import { TZDate } from '@date-fns/tz';
import type { Earnings, EarningsTotal } from '@ride-hailing/domain/api/drivers';
import { toMajor } from '@ride-hailing/domain/money';
import { priceOf } from '@ride-hailing/domain/payment/payment';
import { found } from '@ride-hailing/domain/refusal';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { CURRENCIES, type Currency } from '@ride-hailing/domain/vocabulary';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { and, between, desc, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import { findDriver } from '../fleet/drivers';
import { balanceAmounts, balancesOf } from '../ledger/balances';
import { isoTime } from '../platform/clock';
import { RIDE_COLUMNS } from '../rides/store/ride-columns';
import { rides, type RideRow } from '../rides/tables';
import type { EarningsContext } from './context';

const LISTED_RIDES = 50;

type DatedRide = RideRow & { date: string; time: string };

const dateOf = (time: Date): string => lightFormat(time, 'yyyy-MM-dd');

function totalOf(currency: Currency, paid: RideRow[]): EarningsTotal {
  const grossMinor = paid.reduce((total, ride) => total + priceOf(ride), 0);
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

const earnedBy = (driverId: string): SQL | undefined =>
  and(eq(rides.driverId, driverId), or(eq(rides.status, 'COMPLETED'), gt(rides.driverNetMinor, 0)));

/** The rides of some days in a row, newest first. Each counts on its end date in its own city's time zone. */
async function ridesOn(ctx: EarningsContext, driverId: string, days: Date[]): Promise<DatedRide[]> {
  const [from, to] = [days[0]!.getTime() - DAY_MS, days.at(-1)!.getTime() + 2 * DAY_MS];
  const around = await ctx.db.orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(and(earnedBy(driverId), between(rides.endedAt, from, to)))
    .orderBy(desc(rides.endedAt));
  const dates = days.map(dateOf);
  return around
    .map((ride) => {
      const local = new TZDate(ride.endedAt!, ctx.cities.get(ride.cityId).timeZone);
      return { ...ride, date: dateOf(local), time: lightFormat(local, 'HH:mm') };
    })
    .filter(({ date }) => dates.includes(date));
}

async function earnedBefore(ctx: EarningsContext, driverId: string, time: Date): Promise<boolean> {
  const earlier = and(earnedBy(driverId), lt(rides.endedAt, time.getTime()));
  return (await ctx.db.orm.select({ id: rides.id }).from(rides).where(earlier).limit(1)).length > 0;
}

/** Today and the weeks are those of the driver's city. */
export async function earningsOf(
  ctx: EarningsContext,
  driverId: string,
  weeksAgo?: number,
): Promise<Earnings> {
  const driver = found(await findDriver(ctx.db, driverId));
  const now = new TZDate(ctx.clock.now(), ctx.cities.get(driver.cityId).timeZone);
  const monday = addDays(startOfISOWeek(now), -7 * (weeksAgo ?? 0));
  const days = Array.from({ length: 7 }, (_, day) => addDays(monday, day));
  const week = await ridesOn(ctx, driverId, days);
  const totalsOn = (date: string): EarningsTotal[] => totalsOf(week.filter((ride) => ride.date === date));

  return {
    today: weeksAgo ? totalsOf(await ridesOn(ctx, driverId, [now])) : totalsOn(dateOf(now)),
    week: totalsOf(week),
    days: days.map(dateOf).map((date) => ({ date, isToday: date === dateOf(now), totals: totalsOn(date) })),
    hasEarlier: await earnedBefore(ctx, driverId, monday),
    rides: (weeksAgo === undefined ? week.slice(0, LISTED_RIDES) : week).map((ride) => ({
      ...totalOf(ride.tariff.currency, [ride]),
      id: ride.id,
      date: ride.date,
      time: ride.time,
      endedAt: isoTime(ride.endedAt!),
      destinationLabel: ride.destination.label,
      paymentType: ride.payment.method.type,
    })),
    balances: (await balancesOf(ctx.db, driverId, 'DRIVER')).map(balanceAmounts),
  };
}

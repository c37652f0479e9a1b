import type { Payment } from '@ride-hailing/domain/payment/payment';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { payments } from '../money/tables';
import { rides } from '../tables';

const { rideId: _key, ...PAYMENT_COLUMNS } = getTableColumns(payments);
const fields = Object.keys(PAYMENT_COLUMNS).map((name) => `'${name}', payments.${toSnakeCase(name)}`);
const payment = sql<Payment>`json_build_object(${sql.raw(fields.join())})`;

/** Selects a `RideRow` from `rides`. The subquery leaves the planner only the primary key, whatever its statistics say. */
export const RIDE_COLUMNS = {
  ...getTableColumns(rides),
  payment: sql<Payment>`(select ${payment} from ${payments} where payments.ride_id = rides.id)`,
};

/** The same from `rides` joined to `payments`. */
export const JOINED_RIDE_COLUMNS = { ...RIDE_COLUMNS, payment };

/** A condition on `rides`: its payment meets `condition`. */
export function paymentWhere(condition: SQL): SQL {
  return sql`exists (select from ${payments} where payments.ride_id = rides.id and ${condition})`;
}

import { expect } from 'vitest';
import type { TestServer } from './server';

const calledFor = (types: string, state: string) => `(
  select coalesce(sum(amount_minor), 0) from vault_calls as call
  where call.ride_id = payments.ride_id and type in (${types}) and call.state = '${state}')`;

/** Each query finds the rows that break one rule of the books, from the tables alone. */
const BREACHES = {
  'a currency does not sum to zero':
    'select currency from ledger_entries group by currency having sum(amount_minor) <> 0',
  'a balance is not the sum of its entries': `
    select user_id from balances where amount_minor <> (
      select coalesce(sum(amount_minor), 0) from ledger_entries as entry
      where (entry.user_id, holder, entry.currency) = (balances.user_id, role, balances.currency))`,
  "a driver's hold is not that of their rides": `
    select user_id from balances where role = 'DRIVER' and held_minor <> (
      select coalesce(sum(held_minor), 0) from payments join rides on id = ride_id
      where driver_id = user_id and tariff->>'currency' = currency)`,
  "a ride's cash is not what the ledger says": `
    select ride_id from payments where coalesce(cash_received_minor, 0) <> (
      select coalesce(sum(amount_minor), 0) from ledger_entries as entry
      where entry.ride_id = payments.ride_id and holder = 'RIDER' and reason in ('CASH', 'CORRECTION'))`,
  "a ride's card payments are not its charges, less the credit refunded": `
    select ride_id from payments where card_paid_minor + refunded_minor - refund_cost_minor <> ${calledFor("'CHARGE', 'CAPTURE'", 'SUCCEEDED')}`,
  "a ride's refunds are not its refund calls": `
    select ride_id from payments
    where (refunded_minor, refunding_minor) <> (${calledFor("'REFUND'", 'SUCCEEDED')}, ${calledFor("'REFUND'", 'PENDING')})`,
  'a ride awaits the bank and no charge': `
    select ride_id from payments where state = 'AWAITING_BANK' and ${calledFor("'CHARGE', 'CAPTURE'", 'PENDING')} = 0`,
  'a charge is out for a ride that does not await it': `
    select ride_id from payments where state not in ('AWAITING_BANK', 'PAID') and ${calledFor("'CHARGE', 'CAPTURE'", 'PENDING')} > 0`,
  'a hold outlives its ride, and nothing is to end it': `
    select hold.id from vault_calls as hold join rides on rides.id = hold.ride_id
    where type = 'HOLD' and ended_at is not null and release_at is null and not exists (
      select from vault_calls as later
      where later.ride_id = hold.ride_id and about->>'idempotencyKey' = hold.id::text and state in ('PENDING', 'SUCCEEDED'))`,
  'cash is awaited from a driver who is not held to it, or the reverse': `
    select ride_id from payments where (state = 'AWAITING_CASH') <> exists (
      select from seats where seats.ride_id = payments.ride_id and role = 'COLLECTING')`,
  'a rider has both credit and a debt that it could pay': `
    select user_id from balances, lateral (
      select sum(outstanding_minor) as owed, bool_or(state in ('UNPAID', 'CARRIED') and dispute_status <> 'OPEN') as has_debt
      from payments join rides on id = ride_id where payer_id = user_id and tariff->>'currency' = currency) as own
    where role = 'RIDER' and has_debt and amount_minor + owed > 0`,
  'a debt is on a bill that is settled': `
    select earlier.ride_id from payments as earlier join payments as later on later.ride_id = earlier.later_ride_id
    where earlier.state = 'ON_LATER_BILL' and later.state in ('PAID', 'WAIVED')`,
  'a reward waits for a ride that is settled': `
    select ride_id from referrals join payments on ride_id = awaited_ride_id where state in ('PAID', 'WAIVED')`,
};

export async function checkBooks(server: TestServer) {
  for (const [breach, text] of Object.entries(BREACHES))
    expect(await server.ctx.db.query({ text }), breach).toEqual([]);
}

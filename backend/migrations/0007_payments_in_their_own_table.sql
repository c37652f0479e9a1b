CREATE TABLE "cash_statements" (
	"ride_id" uuid NOT NULL,
	"key" text NOT NULL,
	"received_minor" bigint NOT NULL,
	"stated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "cash_statements_ride_id_key_pk" PRIMARY KEY("ride_id","key"),
	CONSTRAINT "no_negative_cash" CHECK (received_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"payer_id" uuid,
	"state" text NOT NULL,
	"method" jsonb NOT NULL,
	"credit_minor" bigint NOT NULL,
	"carried_debt_minor" bigint NOT NULL,
	"rounding_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"cash_due_minor" bigint,
	"cash_decided_by" text,
	"cash_received_minor" bigint,
	"card_paid_minor" bigint NOT NULL,
	"balance_paid_minor" bigint NOT NULL,
	"moved_minor" bigint NOT NULL,
	"late_rounding_minor" bigint NOT NULL,
	"waived_minor" bigint NOT NULL,
	"outstanding_minor" bigint NOT NULL,
	"held_minor" bigint NOT NULL,
	"later_ride_id" uuid,
	"last_moved_minor" bigint NOT NULL,
	"may_carry" boolean NOT NULL,
	"dispute_status" text NOT NULL,
	"decision" jsonb,
	"reward_pending" boolean NOT NULL,
	CONSTRAINT "known_state" CHECK (state in ('NOT_BILLED', 'AWAITING_CASH', 'AWAITING_BANK', 'UNPAID', 'CARRIED', 'ON_LATER_BILL', 'PAID', 'WAIVED')),
	CONSTRAINT "known_method" CHECK (method->>'type' in ('CASH', 'CARD')),
	CONSTRAINT "known_dispute_status" CHECK (dispute_status in ('NONE', 'OPEN', 'DECIDED')),
	CONSTRAINT "known_cash_decider" CHECK (cash_decided_by in ('DRIVER', 'SYSTEM', 'OPERATIONS')),
	CONSTRAINT "no_negative_amount" CHECK (least(credit_minor, carried_debt_minor, rounding_minor, total_minor, cash_due_minor, cash_received_minor, card_paid_minor, balance_paid_minor, moved_minor, late_rounding_minor, waived_minor, held_minor, last_moved_minor) >= 0),
	CONSTRAINT "amounts_add_up" CHECK (outstanding_minor = greatest(0, total_minor - coalesce(cash_received_minor, 0) - card_paid_minor - balance_paid_minor - moved_minor - late_rounding_minor - waived_minor)),
	CONSTRAINT "outstanding_while_owed" CHECK ((outstanding_minor > 0) = (state in ('AWAITING_CASH', 'AWAITING_BANK', 'UNPAID', 'CARRIED'))),
	CONSTRAINT "held_while_unsettled" CHECK (held_minor = 0 or state in ('AWAITING_CASH', 'AWAITING_BANK', 'UNPAID', 'CARRIED', 'ON_LATER_BILL')),
	CONSTRAINT "payer_while_unsettled" CHECK (payer_id is not null or not (state in ('AWAITING_CASH', 'AWAITING_BANK', 'UNPAID', 'CARRIED', 'ON_LATER_BILL'))),
	CONSTRAINT "moved_to_a_ride" CHECK (state <> 'ON_LATER_BILL' or later_ride_id is not null)
);
--> statement-breakpoint
-- Each ride's payment moves to its own row. What paid it is read from the ledger, and who decided from its events.
INSERT INTO "payments" (
  ride_id, payer_id, state, method, credit_minor, carried_debt_minor, rounding_minor, total_minor, cash_due_minor,
  cash_decided_by, cash_received_minor, card_paid_minor, balance_paid_minor, moved_minor, late_rounding_minor,
  waived_minor, outstanding_minor, held_minor, later_ride_id, last_moved_minor, may_carry, dispute_status, decision,
  reward_pending
)
SELECT
  id,
  payer_id,
  CASE
    WHEN payment_status = 'NONE' THEN 'NOT_BILLED'
    WHEN payment_status = 'PENDING' AND payment_type = 'CASH' THEN 'AWAITING_CASH'
    WHEN payment_status = 'PENDING' THEN 'AWAITING_BANK'
    WHEN payment_status = 'CARRIED' AND carried_to_ride_id IS NOT NULL THEN 'ON_LATER_BILL'
    ELSE payment_status
  END,
  CASE
    WHEN payment_type = 'CASH' THEN '{"type": "CASH"}'::jsonb
    ELSE jsonb_build_object('type', 'CARD', 'card', card || jsonb_build_object('id', payment_method_id))
  END,
  (coalesce(bill, standing)->>'creditMinor')::bigint,
  (coalesce(bill, standing)->>'carriedDebtMinor')::bigint,
  billed.rounding,
  billed.total,
  cash_due_minor,
  logged.cash_decided_by,
  cash_received_minor,
  entered.card_paid,
  CASE WHEN logged.was_moved THEN 0 ELSE rest.amount END,
  CASE WHEN logged.was_moved THEN rest.amount ELSE 0 END,
  entered.rounded - billed.rounding,
  entered.waived,
  outstanding_minor,
  held_minor,
  carried_to_ride_id,
  CASE WHEN logged.was_moved THEN rest.amount ELSE 0 END,
  payment_status = 'UNPAID' AND (bill->>'carriedDebtMinor')::bigint = 0,
  dispute_status,
  CASE WHEN logged.ruling IS NOT NULL THEN jsonb_build_object(
    'action', logged.ruling,
    'at', (extract(epoch FROM logged.ruled_at) * 1000)::bigint,
    'amountMinor', CASE logged.ruling WHEN 'WAIVE' THEN entered.waived WHEN 'CORRECT' THEN entered.last_correction ELSE 0 END
  ) END,
  reward_pending
FROM "rides"
CROSS JOIN LATERAL (
  SELECT coalesce((bill->>'roundingMinor')::bigint, 0) AS rounding, coalesce((bill->>'totalMinor')::bigint, 0) AS total
) AS billed
CROSS JOIN LATERAL (
  SELECT
    coalesce(sum(amount_minor) FILTER (WHERE reason = 'CARD'), 0) AS card_paid,
    coalesce(sum(amount_minor) FILTER (WHERE reason = 'ROUNDING'), 0) AS rounded,
    coalesce(sum(amount_minor) FILTER (WHERE reason = 'WAIVER'), 0) AS waived,
    coalesce((array_agg(amount_minor ORDER BY entry.id DESC) FILTER (WHERE reason = 'CORRECTION'))[1], 0) AS last_correction
  FROM "ledger_entries" AS entry
  WHERE ride_id = rides.id AND holder = 'RIDER'
) AS entered
CROSS JOIN LATERAL (
  SELECT
    coalesce(bool_or(type = 'DEBT_PUT_ON_NEXT_RIDE'), false) AS was_moved,
    (array_agg(actor ORDER BY event.version DESC) FILTER (WHERE type IN ('CASH_STATED', 'CASH_ASSUMED', 'PAYMENT_CORRECT')))[1] AS cash_decided_by,
    (array_agg(substr(type, 9) ORDER BY event.version DESC) FILTER (WHERE starts_with(type, 'PAYMENT_')))[1] AS ruling,
    max(at) FILTER (WHERE starts_with(type, 'PAYMENT_')) AS ruled_at
  FROM "ride_events" AS event
  WHERE ride_id = rides.id
) AS logged
-- What no entry of the ride paid went to a later bill, or was paid by a settlement.
CROSS JOIN LATERAL (
  SELECT greatest(0, billed.total + billed.rounding - entered.rounded - coalesce(cash_received_minor, 0)
    - entered.card_paid - entered.waived - outstanding_minor) AS amount
) AS rest;--> statement-breakpoint
-- A statement made before the upgrade had no key, so its amount is its key, and a retry of it still counts once.
INSERT INTO "cash_statements" (ride_id, key, received_minor, stated_at)
SELECT event.ride_id, 'amount:' || coalesce(amount_minor, 0), coalesce(amount_minor, 0), event.at
FROM (
  SELECT ride_id, at, row_number() OVER (PARTITION BY ride_id ORDER BY version) AS place
  FROM "ride_events" WHERE type = 'CASH_STATED'
) AS event
LEFT JOIN (
  SELECT ride_id, amount_minor, row_number() OVER (PARTITION BY ride_id ORDER BY id) AS place
  FROM "ledger_entries" WHERE holder = 'RIDER' AND reason = 'CASH'
) AS entry USING (ride_id, place)
ON CONFLICT DO NOTHING;--> statement-breakpoint
-- A past deadline makes the server apply today's rules to a ride: credit pays debts, and a waived ride earns its reward.
UPDATE "rides" SET due_at = ended_at
WHERE due_at IS NULL AND (payment_status IN ('UNPAID', 'CARRIED') OR (payment_status = 'WAIVED' AND reward_pending));--> statement-breakpoint
DROP INDEX "rides_unsettled";--> statement-breakpoint
DROP INDEX "rides_disputed";--> statement-breakpoint
DROP INDEX "one_open_dispute";--> statement-breakpoint
ALTER TABLE "cash_statements" ADD CONSTRAINT "cash_statements_ride_id_payments_ride_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."payments"("ride_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_later_ride_id_rides_id_fk" FOREIGN KEY ("later_ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_unsettled" ON "payments" USING btree ("payer_id") WHERE state in ('AWAITING_CASH', 'AWAITING_BANK', 'UNPAID', 'CARRIED', 'ON_LATER_BILL');--> statement-breakpoint
CREATE INDEX "payments_disputed" ON "payments" USING btree ("ride_id") WHERE dispute_status = 'OPEN';--> statement-breakpoint
CREATE INDEX "payments_held" ON "payments" USING btree ("ride_id") WHERE held_minor > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_dispute" ON "payments" USING btree ("payer_id") WHERE dispute_status = 'OPEN';--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_ride_id_payments_ride_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."payments"("ride_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "payer_id";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "standing";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "bill";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "payment_method_id";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "payment_type";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "card";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "payment_status";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "cash_due_minor";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "cash_received_minor";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "outstanding_minor";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "held_minor";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "carried_to_ride_id";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "dispute_status";--> statement-breakpoint
ALTER TABLE "rides" DROP COLUMN "reward_pending";--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "known_charge_state" CHECK (state in ('PENDING', 'SUCCEEDED', 'DECLINED'));--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "something_charged" CHECK (amount_minor > 0);

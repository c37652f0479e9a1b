CREATE TABLE "vault_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"payer_id" uuid,
	"ride_id" uuid,
	"provider_ref" text,
	"amount_minor" bigint,
	"currency" text,
	"about" jsonb,
	"page" jsonb,
	"action_url" text,
	"reference" text,
	"saved" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"retry_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"release_at" timestamp with time zone,
	CONSTRAINT "known_call_type" CHECK (type in ('SAVE_CARD', 'HOLD', 'CAPTURE', 'RELEASE', 'CHARGE', 'REFUND', 'REMOVE_CARD')),
	CONSTRAINT "known_call_state" CHECK (state in ('PENDING', 'NEEDS_PAYER', 'SUCCEEDED', 'DECLINED', 'EXPIRED')),
	CONSTRAINT "something_asked" CHECK (amount_minor > 0)
);
--> statement-breakpoint
INSERT INTO "vault_calls" (id, type, state, ride_id, provider_ref, amount_minor, currency, created_at, retry_at)
SELECT id, 'CHARGE', state, ride_id, provider_ref, amount_minor, currency, created_at, retry_at FROM "charges";--> statement-breakpoint
DROP TABLE "charges" CASCADE;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "card_hold" jsonb;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refunded_minor" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refund_cost_minor" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refunding_minor" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "vault_calls" ADD CONSTRAINT "vault_calls_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vault_calls_by_ride" ON "vault_calls" USING btree ("ride_id");--> statement-breakpoint
CREATE INDEX "vault_calls_by_payer" ON "vault_calls" USING btree ("payer_id") WHERE payer_id is not null;--> statement-breakpoint
CREATE INDEX "vault_calls_open" ON "vault_calls" USING btree ("id") WHERE state in ('PENDING', 'NEEDS_PAYER');--> statement-breakpoint
CREATE INDEX "holds_to_release" ON "vault_calls" USING btree ("release_at") WHERE release_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_pending_payment" ON "vault_calls" USING btree ("ride_id") WHERE state = 'PENDING' and type in ('CHARGE', 'CAPTURE');--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "no_negative_refund" CHECK (least(refunded_minor, refund_cost_minor, refunding_minor) >= 0);
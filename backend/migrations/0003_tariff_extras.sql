ALTER TABLE "cities" ADD COLUMN "vat_bp" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "included_m" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "included_s" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "booking_fee_minor" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "time_bands" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "flat_fares" jsonb DEFAULT '[]'::jsonb NOT NULL;
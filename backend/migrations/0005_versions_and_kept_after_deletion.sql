CREATE TABLE "kept_contacts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"first_name" text,
	"phone" text NOT NULL,
	"kept_from" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_evidence" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"evidence" jsonb NOT NULL,
	"kept_from" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "cities" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "kept_contacts" ADD CONSTRAINT "kept_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_evidence" ADD CONSTRAINT "kept_evidence_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rides_passed_up" ON "rides" USING gin (jsonb_path_query_array(offers, '$[*].driverId')) WHERE offers @? '$[*].outcome ? (@ != null && @ != "ACCEPTED")';--> statement-breakpoint
-- Drivers who were deleted earlier leave the offers that they did not take.
-- Each is looked up by a subquery: given a join, the planner reads all users again for every ride.
UPDATE "rides" SET "offers" = (
	SELECT jsonb_agg(CASE
		WHEN (SELECT deleted_at FROM users WHERE users.id = (offer->>'driverId')::uuid) IS NULL THEN offer
		ELSE offer || '{"driverId": "00000000-0000-0000-0000-000000000000"}'
	END ORDER BY place)
	FROM jsonb_array_elements(offers) WITH ORDINALITY AS each_offer(offer, place)
) WHERE EXISTS (
	SELECT FROM jsonb_array_elements(offers) AS offer
	WHERE (SELECT deleted_at FROM users WHERE users.id = (offer->>'driverId')::uuid) IS NOT NULL
);

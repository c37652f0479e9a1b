ALTER TABLE "rides" ADD COLUMN "survey" jsonb;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "last_leg" jsonb;
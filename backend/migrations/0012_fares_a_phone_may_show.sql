ALTER TABLE "rides" ADD COLUMN "replaced_cap_minor" bigint;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "least_shown_minor" bigint;
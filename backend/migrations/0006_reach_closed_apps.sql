ALTER TABLE "sessions" ADD COLUMN "push_token" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "language" text;--> statement-breakpoint
CREATE INDEX "sessions_by_push_token" ON "sessions" USING hash ("push_token") WHERE push_token is not null;
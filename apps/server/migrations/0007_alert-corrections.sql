ALTER TABLE "alerts" ADD COLUMN "replaced" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;
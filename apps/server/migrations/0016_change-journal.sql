CREATE TABLE "change_journal" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topics" text[] NOT NULL,
	"told_ids" uuid[],
	"at" bigint,
	"expires_at" timestamp (3) with time zone DEFAULT now() + interval '10 minutes' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "served_from" (
	"source" text PRIMARY KEY NOT NULL
);

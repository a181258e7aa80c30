CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"note" text NOT NULL,
	"noted_by" uuid NOT NULL,
	"noted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "availability" DROP CONSTRAINT "availability_noted_by_members_id_fk";
--> statement-breakpoint
ALTER TABLE "rsvps" ADD COLUMN "answered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_noted_by_members_id_fk" FOREIGN KEY ("noted_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notes_by_side" ON "notes" USING btree ("match_id","club_id");--> statement-breakpoint
INSERT INTO notes (match_id, club_id, member_id, note, noted_by, noted_at)
SELECT match_id, club_id, member_id, note, coalesce(noted_by, updated_by), coalesce(noted_at, updated_at)
FROM availability
WHERE note IS NOT NULL;--> statement-breakpoint
ALTER TABLE "availability" DROP COLUMN "note";--> statement-breakpoint
ALTER TABLE "availability" DROP COLUMN "noted_by";--> statement-breakpoint
ALTER TABLE "availability" DROP COLUMN "noted_at";
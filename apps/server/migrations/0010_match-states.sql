ALTER TABLE "match_events" ADD COLUMN "half" integer;--> statement-breakpoint
ALTER TABLE "match_events" ADD COLUMN "ruled_out_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "stoppages" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "abandoned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "replay_id" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "replay_of_id" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "awarded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "goals_stand" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "accepted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "result_note" text;--> statement-breakpoint
-- An imported result was stored as an award.
UPDATE "matches" SET "accepted" = true, "award_reason" = NULL
WHERE "award_reason" = 'Imported result' AND "actual_kickoff" IS NULL;--> statement-breakpoint
-- So was a recorded score that the admin signed in the captains' place.
UPDATE "matches" SET "accepted" = true, "result_note" = "award_reason", "award_reason" = NULL
WHERE "award_reason" IS NOT NULL AND "actual_kickoff" IS NOT NULL AND ("home_goals", "away_goals") = (
	SELECT count(*) FILTER (WHERE "club_id" = "matches"."home_id"), count(*) FILTER (WHERE "club_id" = "matches"."away_id")
	FROM "match_events"
	WHERE "match_id" = "matches"."id" AND "type" IN ('goal', 'own_goal') AND "deleted_at" IS NULL
);--> statement-breakpoint
-- An award's time wasn't kept. The match's `rev`, the time of its last write, is the nearest that is known.
UPDATE "matches" SET "awarded_at" = to_timestamp("rev" / 1000.0) WHERE "award_reason" IS NOT NULL;

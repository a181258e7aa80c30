CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"gender" text,
	"club_id" uuid,
	"position" text,
	"role" text DEFAULT 'member' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"photo_url" text,
	"member_no" text NOT NULL,
	"season" text NOT NULL,
	CONSTRAINT "member_email" UNIQUE("email"),
	CONSTRAINT "member_number" UNIQUE("member_no"),
	CONSTRAINT "player_is_complete" CHECK (case when club_id is null then role = 'admin' else gender is not null and position is not null end)
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"short_name" text NOT NULL,
	"crest_url" text,
	"kit" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lineups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"starters" uuid[] NOT NULL,
	"bench" uuid[] NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "one_lineup_per_side" UNIQUE("match_id","club_id")
);
--> statement-breakpoint
CREATE TABLE "match_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"match_id" uuid NOT NULL,
	"type" text NOT NULL,
	"club_id" uuid NOT NULL,
	"player_id" uuid,
	"assist_id" uuid,
	"minute" integer NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rev" bigint DEFAULT (extract(epoch from clock_timestamp()) * 1000)::bigint NOT NULL,
	"season" text NOT NULL,
	"week" integer NOT NULL,
	"arena" text NOT NULL,
	"home_id" uuid NOT NULL,
	"away_id" uuid NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"scheduled_kickoff" timestamp (3) with time zone NOT NULL,
	"actual_kickoff" timestamp (3) with time zone,
	"halftime_at" timestamp (3) with time zone,
	"resumed_at" timestamp (3) with time zone,
	"fulltime_at" timestamp (3) with time zone,
	"home_goals" integer DEFAULT 0 NOT NULL,
	"away_goals" integer DEFAULT 0 NOT NULL,
	"award_reason" text,
	"stream_url" text,
	"period_minutes" integer NOT NULL,
	"moved_by_admin" boolean DEFAULT false NOT NULL,
	CONSTRAINT "two_different_clubs" CHECK (home_id <> away_id)
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"name" text PRIMARY KEY NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"starters_count" integer DEFAULT 7 NOT NULL,
	"min_women_on_pitch" integer DEFAULT 2 NOT NULL,
	"fantasy_budget_tenths" integer DEFAULT 1000 NOT NULL,
	"squad_size" integer DEFAULT 11 NOT NULL,
	"period_minutes" integer DEFAULT 25 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_player_id_members_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_assist_id_members_id_fk" FOREIGN KEY ("assist_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_home_id_clubs_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_away_id_clubs_id_fk" FOREIGN KEY ("away_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "members_of_club" ON "members" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "reset_codes_of_member" ON "reset_codes" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "club_name" ON "clubs" USING btree (lower(name));--> statement-breakpoint
CREATE INDEX "events_of_match" ON "match_events" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "matches_of_week" ON "matches" USING btree ("season","week");--> statement-breakpoint
CREATE UNIQUE INDEX "one_match_in_play_per_arena" ON "matches" USING btree ("arena") WHERE status in ('live', 'halftime');--> statement-breakpoint
CREATE UNIQUE INDEX "one_current_season" ON "seasons" USING btree ("is_current") WHERE is_current;--> statement-breakpoint
CREATE INDEX "sessions_of_member" ON "sessions" USING btree ("member_id");
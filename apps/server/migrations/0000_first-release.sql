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
CREATE TABLE "alert_prefs" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"t10" boolean DEFAULT false NOT NULL,
	"kickoff" boolean DEFAULT false NOT NULL,
	"goal_for" boolean DEFAULT false NOT NULL,
	"goal_against" boolean DEFAULT false NOT NULL,
	"cards" boolean DEFAULT false NOT NULL,
	"full_time" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"match_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"received_by" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_key" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL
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
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"venue" text NOT NULL,
	"capacity" integer,
	"is_cancelled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rsvps" (
	"event_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"answer" text NOT NULL,
	CONSTRAINT "rsvps_event_id_member_id_pk" PRIMARY KEY("event_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "fantasy_locks" (
	"season" text NOT NULL,
	"week" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"whistled_in" uuid,
	CONSTRAINT "fantasy_locks_season_week_pk" PRIMARY KEY("season","week")
);
--> statement-breakpoint
CREATE TABLE "fantasy_squads" (
	"team_id" uuid NOT NULL,
	"week" integer NOT NULL,
	"players" uuid[] NOT NULL,
	"paid_tenths" integer[] NOT NULL,
	"captain_id" uuid NOT NULL,
	"bank_tenths" integer NOT NULL,
	"chip" text,
	CONSTRAINT "fantasy_squads_team_id_week_pk" PRIMARY KEY("team_id","week"),
	CONSTRAINT "each_chip_once" UNIQUE("team_id","chip"),
	CONSTRAINT "bank_not_overdrawn" CHECK (bank_tenths >= 0)
);
--> statement-breakpoint
CREATE TABLE "fantasy_teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"season" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"last_change" jsonb,
	CONSTRAINT "one_team_per_season" UNIQUE("season","owner_id")
);
--> statement-breakpoint
CREATE TABLE "fantasy_transfers" (
	"team_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"week" integer NOT NULL,
	"out_id" uuid NOT NULL,
	"in_id" uuid NOT NULL,
	"sold_tenths" integer NOT NULL,
	"paid_tenths" integer NOT NULL,
	CONSTRAINT "fantasy_transfers_team_id_ordinal_pk" PRIMARY KEY("team_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "starting_prices" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"tenths" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_weeks" (
	"match_id" uuid NOT NULL,
	"week" integer NOT NULL,
	CONSTRAINT "former_weeks_match_id_week_pk" PRIMARY KEY("match_id","week")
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
CREATE TABLE "receipts" (
	"member_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	CONSTRAINT "receipts_member_id_write_id_pk" PRIMARY KEY("member_id","write_id")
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
CREATE TABLE "availability" (
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"state" text NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"noted_by" uuid,
	"noted_at" timestamp (3) with time zone,
	CONSTRAINT "availability_match_id_club_id_member_id_pk" PRIMARY KEY("match_id","club_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "check_ins_match_id_club_id_member_id_pk" PRIMARY KEY("match_id","club_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "signoffs" (
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"decision" text NOT NULL,
	"reason" text,
	"signed_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "signoffs_match_id_club_id_pk" PRIMARY KEY("match_id","club_id")
);
--> statement-breakpoint
CREATE TABLE "substitutions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "substitutions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"lineup_id" uuid NOT NULL,
	"off_id" uuid NOT NULL,
	"on_id" uuid NOT NULL,
	"minute" integer NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD CONSTRAINT "alert_prefs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_locks" ADD CONSTRAINT "fantasy_locks_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "fantasy_squads" ADD CONSTRAINT "fantasy_squads_team_id_fantasy_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."fantasy_teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_teams" ADD CONSTRAINT "fantasy_teams_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "fantasy_teams" ADD CONSTRAINT "fantasy_teams_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_team_id_fantasy_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."fantasy_teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_out_id_members_id_fk" FOREIGN KEY ("out_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_in_id_members_id_fk" FOREIGN KEY ("in_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "starting_prices" ADD CONSTRAINT "starting_prices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_weeks" ADD CONSTRAINT "former_weeks_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_player_id_members_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_assist_id_members_id_fk" FOREIGN KEY ("assist_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_home_id_clubs_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_away_id_clubs_id_fk" FOREIGN KEY ("away_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_updated_by_members_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_noted_by_members_id_fk" FOREIGN KEY ("noted_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signoffs" ADD CONSTRAINT "signoffs_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signoffs" ADD CONSTRAINT "signoffs_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signoffs" ADD CONSTRAINT "signoffs_signed_by_members_id_fk" FOREIGN KEY ("signed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_lineup_id_lineups_id_fk" FOREIGN KEY ("lineup_id") REFERENCES "public"."lineups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_off_id_members_id_fk" FOREIGN KEY ("off_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_on_id_members_id_fk" FOREIGN KEY ("on_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "members_of_club" ON "members" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "reset_codes_of_member" ON "reset_codes" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "alerts_by_age" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "club_name" ON "clubs" USING btree (lower(name));--> statement-breakpoint
CREATE INDEX "events_of_match" ON "match_events" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "matches_of_week" ON "matches" USING btree ("season","week");--> statement-breakpoint
CREATE UNIQUE INDEX "one_match_in_play_per_arena" ON "matches" USING btree ("arena") WHERE status in ('live', 'halftime');--> statement-breakpoint
CREATE UNIQUE INDEX "one_current_season" ON "seasons" USING btree ("is_current") WHERE is_current;--> statement-breakpoint
CREATE INDEX "sessions_of_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "substitutions_of_lineup" ON "substitutions" USING btree ("lineup_id");
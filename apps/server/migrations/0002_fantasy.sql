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
ALTER TABLE "fantasy_locks" ADD CONSTRAINT "fantasy_locks_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "fantasy_squads" ADD CONSTRAINT "fantasy_squads_team_id_fantasy_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."fantasy_teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_teams" ADD CONSTRAINT "fantasy_teams_season_seasons_name_fk" FOREIGN KEY ("season") REFERENCES "public"."seasons"("name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "fantasy_teams" ADD CONSTRAINT "fantasy_teams_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_team_id_fantasy_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."fantasy_teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_out_id_members_id_fk" FOREIGN KEY ("out_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fantasy_transfers" ADD CONSTRAINT "fantasy_transfers_in_id_members_id_fk" FOREIGN KEY ("in_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "starting_prices" ADD CONSTRAINT "starting_prices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;
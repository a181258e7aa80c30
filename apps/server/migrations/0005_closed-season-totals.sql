CREATE TABLE "season_honours" (
	"season_id" uuid PRIMARY KEY NOT NULL,
	"champion" jsonb,
	"top_scorers" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "season_totals" (
	"member_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"clubs" jsonb NOT NULL,
	"totals" jsonb NOT NULL,
	CONSTRAINT "season_totals_member_id_season_id_pk" PRIMARY KEY("member_id","season_id")
);
--> statement-breakpoint
ALTER TABLE "season_honours" ADD CONSTRAINT "season_honours_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "season_totals" ADD CONSTRAINT "season_totals_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "season_totals" ADD CONSTRAINT "season_totals_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE no action ON UPDATE no action;
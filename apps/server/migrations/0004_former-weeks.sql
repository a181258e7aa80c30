CREATE TABLE "former_weeks" (
	"match_id" uuid NOT NULL,
	"week" integer NOT NULL,
	CONSTRAINT "former_weeks_match_id_week_pk" PRIMARY KEY("match_id","week")
);
--> statement-breakpoint
ALTER TABLE "former_weeks" ADD CONSTRAINT "former_weeks_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;
CREATE TABLE "ban_rulings" (
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"matches" integer NOT NULL,
	"reason" text NOT NULL,
	"lifted_at" timestamp (3) with time zone,
	CONSTRAINT "ban_rulings_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "match_ban_rules" (
	"match_id" uuid PRIMARY KEY NOT NULL,
	"sending_off_ban" integer NOT NULL,
	"yellows_per_ban" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "erased_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "seasons" ADD COLUMN "sending_off_ban" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "seasons" ADD COLUMN "yellows_per_ban" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "ban_rulings" ADD CONSTRAINT "ban_rulings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_ban_rules" ADD CONSTRAINT "match_ban_rules_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;
CREATE TABLE "replies" (
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"kickoff" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "replies_match_id_club_id_member_id_pk" PRIMARY KEY("match_id","club_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "reply_reminders" (
	"match_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"kickoff" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reply_reminders_match_id_club_id_kickoff_pk" PRIMARY KEY("match_id","club_id","kickoff")
);
--> statement-breakpoint
ALTER TABLE "availability" ADD COLUMN "is_from_reply" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_reminders" ADD CONSTRAINT "reply_reminders_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_reminders" ADD CONSTRAINT "reply_reminders_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "replies_of_member" ON "replies" USING btree ("member_id");
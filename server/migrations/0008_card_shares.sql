CREATE TABLE "card_accesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"pro_id" uuid,
	"specialty" text NOT NULL,
	"share_expires_at" timestamp (3) with time zone NOT NULL,
	"accessed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_codes" (
	"card_code" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "card_codes_card_code_user_id_pk" PRIMARY KEY("card_code","user_id")
);
--> statement-breakpoint
CREATE TABLE "card_shares" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"card_code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "card_accesses" ADD CONSTRAINT "card_accesses_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_accesses" ADD CONSTRAINT "card_accesses_pro_id_users_id_fk" FOREIGN KEY ("pro_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_codes" ADD CONSTRAINT "card_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_shares" ADD CONSTRAINT "card_shares_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "card_accesses_one_per_share" ON "card_accesses" USING btree ("pro_id","member_id","share_expires_at");--> statement-breakpoint
CREATE INDEX "card_accesses_member_id_accessed_at_index" ON "card_accesses" USING btree ("member_id","accessed_at");--> statement-breakpoint
CREATE INDEX "card_codes_user_id_index" ON "card_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "card_shares_card_code_index" ON "card_shares" USING btree ("card_code");
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"pro_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"country" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"mode" text NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"member_joined_at" timestamp (3) with time zone,
	"pro_joined_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"deadline_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "professionals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"specialty" text NOT NULL,
	"topics" text[] NOT NULL,
	"countries" text[] NOT NULL,
	"languages" text[] NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pro_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"mode" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"held_by_id" uuid,
	"held_until" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pro_id_professionals_id_fk" FOREIGN KEY ("pro_id") REFERENCES "public"."professionals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professionals" ADD CONSTRAINT "professionals_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_pro_id_professionals_id_fk" FOREIGN KEY ("pro_id") REFERENCES "public"."professionals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_held_by_id_users_id_fk" FOREIGN KEY ("held_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_open_per_slot" ON "bookings" USING btree ("slot_id") WHERE state in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_slot_id_index" ON "bookings" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "bookings_member_id_ended_at_index" ON "bookings" USING btree ("member_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "bookings_pro_id_ended_at_index" ON "bookings" USING btree ("pro_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "bookings_deadline_at_index" ON "bookings" USING btree ("deadline_at") WHERE deadline_at is not null;--> statement-breakpoint
CREATE INDEX "slots_pro_id_start_index" ON "slots" USING btree ("pro_id","start");--> statement-breakpoint
CREATE UNIQUE INDEX "slots_one_hold_per_member" ON "slots" USING btree ("held_by_id") WHERE held_by_id is not null;--> statement-breakpoint
CREATE INDEX "slots_held_until_index" ON "slots" USING btree ("held_until") WHERE held_until is not null;
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_slot_id_slots_id_fk";
--> statement-breakpoint
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_pro_id_professionals_id_fk";
--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "slot_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "pro_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "room_messages" ALTER COLUMN "sender_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pro_id_professionals_id_fk" FOREIGN KEY ("pro_id") REFERENCES "public"."professionals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_messages" ADD CONSTRAINT "room_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "slots_unbooked_end_index" ON "slots" USING btree ("end") WHERE state <> 'booked';--> statement-breakpoint
CREATE INDEX "room_messages_sender_id_index" ON "room_messages" USING btree ("sender_id");
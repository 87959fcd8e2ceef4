-- btree_gist lets a GiST index compare UUIDs. It is a trusted extension: the database owner can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_no_overlap"
  EXCLUDE USING gist ("pro_id" WITH =, tstzrange("start", "end") WITH &&)
  WHERE ("deleted_at" IS NULL);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_member_overlap"
  EXCLUDE USING gist ("member_id" WITH =, tstzrange("start", "end") WITH &&)
  WHERE ("state" IN ('requested', 'confirmed'));

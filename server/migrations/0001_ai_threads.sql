CREATE TABLE "ai_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ai_threads_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "ai_turns" (
	"ai_thread_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ai_turns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"reply" jsonb NOT NULL,
	CONSTRAINT "ai_turns_ai_thread_id_id_pk" PRIMARY KEY("ai_thread_id","id")
);
--> statement-breakpoint
ALTER TABLE "ai_threads" ADD CONSTRAINT "ai_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_turns" ADD CONSTRAINT "ai_turns_ai_thread_id_ai_threads_id_fk" FOREIGN KEY ("ai_thread_id") REFERENCES "public"."ai_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_turns_ai_thread_id_sequence_index" ON "ai_turns" USING btree ("ai_thread_id","sequence");
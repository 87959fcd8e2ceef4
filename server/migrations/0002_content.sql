CREATE TABLE "content_items" (
	"id" text NOT NULL,
	"language" text NOT NULL,
	"kind" text NOT NULL,
	"country" text NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"keywords" text[] NOT NULL,
	"body" text NOT NULL,
	"age_bands" text[] NOT NULL,
	"pregnancy_weeks" jsonb,
	"review" jsonb,
	"media_url" text,
	"duration_sec" integer,
	"size_bytes" integer,
	"published_at" timestamp (3) with time zone NOT NULL,
	"is_published" boolean NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "content_items_id_language_pk" PRIMARY KEY("id","language")
);
--> statement-breakpoint
CREATE UNIQUE INDEX "content_items_revision_index" ON "content_items" USING btree ("revision");
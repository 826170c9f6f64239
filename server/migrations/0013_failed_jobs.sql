CREATE TABLE "failed_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "failed_jobs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"queue" text NOT NULL,
	"name" text NOT NULL,
	"data" jsonb NOT NULL,
	"key" text,
	"cause" text NOT NULL,
	"failed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "failed_jobs_position_unique" UNIQUE("position"),
	CONSTRAINT "failed_jobs_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE INDEX "agreements_without_pdf" ON "agreements" USING btree ("id") WHERE "agreements"."pdf_ref" is null and "agreements"."status" in ('signed', 'ended');--> statement-breakpoint
CREATE INDEX "undelivered_invoices" ON "invoices" USING btree ("position") WHERE ("invoices"."pdf_ref" is null or ("invoices"."status" = 'open' and "invoices"."mailed_at" is null and "invoices"."refused_email" is null));
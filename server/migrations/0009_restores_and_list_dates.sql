CREATE TABLE "marked_deposits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payout_id" uuid NOT NULL,
	"marked_at" timestamp (3) with time zone NOT NULL,
	"earlier_return_code" text,
	"returned_trace" text,
	CONSTRAINT "marked_deposits_returnedTrace_unique" UNIQUE("returned_trace")
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "restores_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"noticed_at" timestamp (3) with time zone NOT NULL,
	"invoice_series" text NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"traces_resume_after" integer
);
--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "series" text;--> statement-breakpoint
ALTER TABLE "exclusion_list" ADD COLUMN "published_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "exclusion_list" ADD COLUMN "digest" text;--> statement-breakpoint
ALTER TABLE "marked_deposits" ADD CONSTRAINT "marked_deposits_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "marked_deposits_payout_id_index" ON "marked_deposits" USING btree ("payout_id");--> statement-breakpoint
CREATE INDEX "packets_to_screen" ON "packets" USING btree ("screened_version") WHERE "packets"."registry_record" is not null;--> statement-breakpoint
CREATE INDEX "payouts_position_index" ON "payouts" USING btree ("position");--> statement-breakpoint
UPDATE "exclusion_list" SET "published_at" = "loaded_at";

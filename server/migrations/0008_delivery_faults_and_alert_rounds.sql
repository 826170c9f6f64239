CREATE TABLE "delivery_faults" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"cause" text NOT NULL,
	"count" integer NOT NULL,
	"first_at" timestamp (3) with time zone NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "delivery_faults_channel_cause_unique" UNIQUE("channel","cause")
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "refused_email" text;--> statement-breakpoint
ALTER TABLE "job_alert_progress" ADD COLUMN "round_after_order" bigint;--> statement-breakpoint
ALTER TABLE "job_alert_progress" ADD COLUMN "round_reached_id" uuid;--> statement-breakpoint
CREATE INDEX "bounced_invoices" ON "invoices" USING btree ("position") WHERE "invoices"."refused_email" is not null;
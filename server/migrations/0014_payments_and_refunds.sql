CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"received_on" date NOT NULL,
	"reference" text NOT NULL,
	CONSTRAINT "payments_are_positive" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "refunds_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"cause" text NOT NULL,
	"may_have_been_sent" boolean DEFAULT false NOT NULL,
	"sent_on" date,
	"reference" text,
	CONSTRAINT "refunds_are_positive" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "write_offs" (
	"invoice_id" uuid PRIMARY KEY NOT NULL,
	"amount_cents" bigint NOT NULL,
	"written_off_on" date NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "write_offs_are_positive" CHECK ("write_offs"."amount_cents" > 0)
);
--> statement-breakpoint
DROP INDEX "one_invoice_per_close";--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "billing_address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "po_number" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "site" text;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "work_days" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "facility_address" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "issuer_name" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "issuer_address" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "po_number" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "replaces_id" uuid;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "void_reason" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "reminded_on" date;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_offs" ADD CONSTRAINT "write_offs_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_invoice_id_index" ON "payments" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "refunds_invoice_id_index" ON "refunds" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "waiting_refunds" ON "refunds" USING btree ("position") WHERE "refunds"."sent_on" is null;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_replaces_id_invoices_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_reissue" ON "invoices" USING btree ("replaces_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_invoice_per_close" ON "invoices" USING btree ("facility_id","period_month","issued_on") WHERE "invoices"."replaces_id" is null;--> statement-breakpoint
INSERT INTO "payments" ("invoice_id", "amount_cents", "received_on", "reference")
SELECT "id", "line_total_cents" + "fee_cents", "paid_on", coalesce("payment_reference", '')
FROM "invoices" WHERE "paid_on" IS NOT NULL AND "line_total_cents" + "fee_cents" > 0 ORDER BY "position";--> statement-breakpoint
INSERT INTO "refunds" ("invoice_id", "amount_cents", "cause", "may_have_been_sent")
SELECT "id", "refund_cents", 'credited', true FROM "invoices" WHERE "refund_cents" > 0 ORDER BY "position";

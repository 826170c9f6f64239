DROP INDEX "one_invoice_per_month";--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD COLUMN "claimed_quantity" numeric;--> statement-breakpoint
CREATE UNIQUE INDEX "one_invoice_per_close" ON "invoices" USING btree ("facility_id","period_month","issued_on");
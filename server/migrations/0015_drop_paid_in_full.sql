ALTER TABLE "invoices" DROP COLUMN "payment_reference";--> statement-breakpoint
ALTER TABLE "invoices" DROP COLUMN "refund_cents";
ALTER TABLE "timesheet_entries" ALTER COLUMN "hours" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "other_rates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "modalities" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "rate_kind" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "other_rates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "other_rates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD COLUMN "rate_kind" text;--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD COLUMN "wrvus" numeric;--> statement-breakpoint
UPDATE "agreements" SET "modalities" = "postings"."modalities" FROM "postings" WHERE "postings"."id" = "agreements"."posting_id";

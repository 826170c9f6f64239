CREATE TABLE "payee_companies" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tax_forms" (
	"user_id" uuid NOT NULL,
	"company_name" text NOT NULL,
	"file_ref" uuid NOT NULL,
	CONSTRAINT "tax_forms_user_id_company_name_pk" PRIMARY KEY("user_id","company_name")
);
--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "is_business" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "company_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "guarantee_claims" ADD COLUMN "refusal_reason" text;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "origin_id" uuid;--> statement-breakpoint
ALTER TABLE "bank_files" ADD COLUMN "found_taken_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "deposits" ADD COLUMN "company_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "payee_companies" ADD CONSTRAINT "payee_companies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_forms" ADD CONSTRAINT "tax_forms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_forms" ADD CONSTRAINT "tax_forms_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_origin_id_postings_id_fk" FOREIGN KEY ("origin_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "postings_origin_id_index" ON "postings" USING btree ("origin_id") WHERE "postings"."origin_id" is not null;--> statement-breakpoint
CREATE INDEX "doubtful_deposits" ON "deposits" USING btree ("payout_id") WHERE "deposits"."status" = 'doubtful';--> statement-breakpoint
-- Release 1.0.0 linked a repost to its posting only in the audit log.
WITH RECURSIVE "reposts" AS (
	SELECT "subject_id"::uuid AS "from_id", ("details"->>'resultId')::uuid AS "to_id"
	FROM "audit_entries" WHERE "action" = 'POST /postings/:id/repost'
), "descent" AS (
	SELECT "from_id" AS "origin_id", "to_id" FROM "reposts"
	WHERE NOT EXISTS (SELECT FROM "reposts" "earlier" WHERE "earlier"."to_id" = "reposts"."from_id")
	UNION ALL
	SELECT "descent"."origin_id", "reposts"."to_id" FROM "descent" JOIN "reposts" ON "reposts"."from_id" = "descent"."to_id"
)
UPDATE "postings" SET "origin_id" = "descent"."origin_id" FROM "descent" WHERE "postings"."id" = "descent"."to_id";

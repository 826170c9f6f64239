ALTER TABLE "sign_in_codes" ADD COLUMN "network" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "guesses_from_elsewhere" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_network_pk" PRIMARY KEY("email","network");--> statement-breakpoint
ALTER TABLE "read_marks" ADD COLUMN "latest_for_them" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
INSERT INTO "read_marks" ("user_id", "conversation_id", "sequence", "latest_for_them")
SELECT reader."id", latest."conversation_id", 0, latest."sequence"
FROM (SELECT "conversation_id", "sender_side", max("sequence") AS "sequence" FROM "thread_entries" WHERE "sender_side" IS NOT NULL GROUP BY 1, 2) latest
JOIN "conversations" c ON c."id" = latest."conversation_id" JOIN "applications" a ON a."id" = c."application_id", LATERAL (
	SELECT "id" FROM "users" WHERE latest."sender_side" = 'facility' AND "id" = a."radiologist_id" AND "deleted_at" IS NULL
	UNION ALL SELECT "id" FROM "users" WHERE latest."sender_side" = 'radiologist' AND "facility_id" = a."facility_id"
) reader
ON CONFLICT ("user_id", "conversation_id") DO UPDATE SET "latest_for_them" = excluded."latest_for_them";--> statement-breakpoint
CREATE INDEX "agreements_to_sign" ON "agreements" USING btree ("facility_id") WHERE "agreements"."status" = 'awaitingSignatures';--> statement-breakpoint
CREATE INDEX "open_invoices" ON "invoices" USING btree ("facility_id") WHERE "invoices"."status" = 'open';--> statement-breakpoint
CREATE INDEX "unread_threads" ON "read_marks" USING btree ("user_id") WHERE "read_marks"."latest_for_them" > "read_marks"."sequence";--> statement-breakpoint
CREATE INDEX "open_postings_by_facility" ON "postings" USING btree ("facility_id") WHERE "postings"."status" = 'open';

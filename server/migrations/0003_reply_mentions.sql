ALTER TABLE "idempotency_records" ADD COLUMN "mentions" text[];--> statement-breakpoint
CREATE INDEX "idempotency_records_mentions_index" ON "idempotency_records" USING gin ("mentions");--> statement-breakpoint
UPDATE "idempotency_records" SET "mentions" = array(
	SELECT DISTINCT coalesce(found[1], found[2])::json #>> '{}'
	FROM regexp_matches("reply"::text, 'Name":("(?:[^"\\]|\\.)*")|("[0-9a-f-]{36}"|"[^"\\\s@]{1,254}@[^"\\\s]{1,254}")', 'g') AS found
) WHERE "reply" IS NOT NULL;

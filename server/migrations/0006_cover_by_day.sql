ALTER TABLE "postings" DROP CONSTRAINT "openings_suffice";--> statement-breakpoint
ALTER TABLE "offers" DROP CONSTRAINT "offers_leftover_posting_id_postings_id_fk";--> statement-breakpoint
DROP INDEX "feed_by_age";--> statement-breakpoint
DROP INDEX "feed_by_subspecialties";--> statement-breakpoint
DROP INDEX "feed_by_state";--> statement-breakpoint
DROP INDEX "feed_by_start";--> statement-breakpoint
DROP INDEX "feed_by_type";--> statement-breakpoint
DROP INDEX "feed_by_rate";--> statement-breakpoint
DROP INDEX "feed_by_hourly_rate";--> statement-breakpoint
DROP INDEX "postings_to_close";--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "site_name" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "city" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "state" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "other_states" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "daily_start_time" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "daily_end_time" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "daily_start_zone" text;--> statement-breakpoint
ALTER TABLE "agreements" ADD COLUMN "is_released" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "days" date[];--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "weekdays" smallint[];--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "is_hired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "site_name" text;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "other_states" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "daily_end_time" text;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "all_days_required" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "unneeded" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "replaced_by" uuid;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "taken_days" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "open_weekdays" smallint[];--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "last_open_day" date;--> statement-breakpoint
ALTER TABLE "postings" ADD COLUMN "open_mask" "varbit";--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_replaced_by_postings_id_fk" FOREIGN KEY ("replaced_by") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "agreements_posting_id_index" ON "agreements" USING btree ("posting_id");--> statement-breakpoint
-- An agreement gains the place and start time that its posting has.
UPDATE "agreements" SET "city" = p."city", "state" = p."state", "daily_start_time" = p."daily_start_time", "daily_start_zone" = p."daily_start_zone"
FROM "postings" p WHERE p."id" = "agreements"."posting_id";--> statement-breakpoint
UPDATE "agreements" SET "is_released" = true WHERE "id" IN (SELECT "agreement_id" FROM "guarantee_claims" WHERE "replacement_id" IS NOT NULL);--> statement-breakpoint
CREATE FUNCTION pg_temp.works_on(day date, start_on date, end_on date, weekdays smallint[], days date[]) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
	SELECT day >= start_on AND day <= coalesce(end_on, day) AND coalesce(day = ANY(days), extract(dow FROM day)::smallint = ANY(weekdays), true)
$$;--> statement-breakpoint
-- Each posted day, weekday or whole job, with how many hires hold it and whether it was posted again.
CREATE TEMP TABLE "slots" AS
SELECT p."id" AS posting_id, slot.day, slot.weekday, coalesce(to_char(slot.day, 'YYYY-MM-DD'), slot.weekday::text, 'whole') AS name,
	held.hires >= p."openings" AS is_full,
	p."status" = 'filled' AND held.hires < p."openings" OR slot.day IS NOT NULL AND EXISTS (
		SELECT FROM "offers" o WHERE o."posting_id" = p."id" AND o."leftover_posting_id" IS NOT NULL
			AND NOT pg_temp.works_on(slot.day, o."start_on", o."end_on", o."weekdays", o."days")
	) AS is_unneeded
FROM "postings" p, LATERAL (
	SELECT p."start_on" + n AS day, NULL::smallint AS weekday FROM generate_series(0, p."end_on" - p."start_on") n
	WHERE pg_temp.works_on(p."start_on" + n, p."start_on", p."end_on", p."weekdays", p."days")
	UNION ALL SELECT NULL, unnest(p."weekdays") WHERE p."end_on" IS NULL AND p."type" <> 'permanent'
	UNION ALL SELECT NULL, NULL WHERE p."end_on" IS NULL AND (p."type" = 'permanent' OR p."weekdays" IS NULL)
) slot, LATERAL (
	SELECT count(*) AS hires FROM "agreements" a
	WHERE a."posting_id" = p."id" AND a."status" <> 'cancelled' AND NOT a."is_released" AND CASE
		WHEN slot.day IS NULL THEN a."end_on" IS NULL AND coalesce(slot.weekday = ANY(a."weekdays"), true)
		ELSE slot.day <= coalesce(a."closed_on", slot.day) AND pg_temp.works_on(slot.day, a."start_on", a."end_on", a."weekdays", a."days") END
) held;--> statement-breakpoint
CREATE TEMP TABLE "covers" AS
SELECT posting_id,
	coalesce(array_agg(name ORDER BY name) FILTER (WHERE is_unneeded), '{}') AS unneeded,
	array_agg(day ORDER BY day) FILTER (WHERE day IS NOT NULL) AS days,
	array_agg(weekday ORDER BY weekday) FILTER (WHERE weekday IS NOT NULL) AS weekdays,
	coalesce(array_agg(day ORDER BY day) FILTER (WHERE day IS NOT NULL AND (is_full OR is_unneeded)), '{}') AS taken_days,
	coalesce(array_agg(day ORDER BY day) FILTER (WHERE day IS NOT NULL AND NOT (is_full OR is_unneeded)), '{}') AS open_days,
	coalesce(array_agg(weekday ORDER BY weekday) FILTER (WHERE weekday IS NOT NULL AND NOT (is_full OR is_unneeded)), '{}') AS open_weekdays
FROM "slots" GROUP BY posting_id;--> statement-breakpoint
UPDATE "postings" p SET "unneeded" = c.unneeded, "taken_days" = c.taken_days,
	"open_weekdays" = CASE WHEN c.weekdays IS NOT NULL THEN c.open_weekdays END,
	"last_open_day" = CASE WHEN p."end_on" IS NULL THEN date '2099-12-31' ELSE coalesce(c.open_days[cardinality(c.open_days)], '2000-01-01') END,
	"open_mask" = (SELECT string_agg((p."start_on" + n = ANY(c.open_days))::int::text, '' ORDER BY n) FROM generate_series(0, p."end_on" - p."start_on") n)::varbit
FROM "covers" c WHERE c.posting_id = p."id";--> statement-breakpoint
UPDATE "applications" SET "days" = c.days, "weekdays" = c.weekdays,
	"is_hired" = EXISTS (SELECT FROM "agreements" a WHERE a."application_id" = "applications"."id" AND a."status" <> 'cancelled')
FROM "covers" c WHERE c.posting_id = "applications"."posting_id";--> statement-breakpoint
DROP TABLE "slots", "covers";--> statement-breakpoint
DROP FUNCTION pg_temp.works_on;--> statement-breakpoint
ALTER TABLE "postings" ALTER COLUMN "last_open_day" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "agreements" ALTER COLUMN "state" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "postings" DROP COLUMN "last_day";--> statement-breakpoint
CREATE INDEX "feed_by_other_states" ON "postings" USING btree ("other_states","publish_order","subspecialty_mask","last_open_day","start_on","rate_cents","state","type","rate_unit","work_mode","hourly_cents","open_weekdays","open_mask") WHERE "postings"."status" = 'open' and "postings"."other_states" <> '{}';--> statement-breakpoint
CREATE INDEX "postings_replaced_by_index" ON "postings" USING btree ("replaced_by") WHERE "postings"."replaced_by" is not null;--> statement-breakpoint
CREATE INDEX "feed_by_age" ON "postings" USING btree ("publish_order","subspecialty_mask","last_open_day","start_on","rate_cents","state","type","rate_unit","work_mode","hourly_cents","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_subspecialties" ON "postings" USING btree ("subspecialty_mask","publish_order","last_open_day","start_on","rate_cents","state","type","rate_unit","work_mode","hourly_cents","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_state" ON "postings" USING btree ("state","publish_order","subspecialty_mask","last_open_day","start_on","rate_cents","type","rate_unit","work_mode","hourly_cents","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_start" ON "postings" USING btree ("start_on","publish_order","subspecialty_mask","last_open_day","rate_cents","state","type","rate_unit","work_mode","hourly_cents","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_type" ON "postings" USING btree ("type","hourly_cents","publish_order","subspecialty_mask","last_open_day","start_on","rate_cents","state","rate_unit","work_mode","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_rate" ON "postings" USING btree ("rate_unit","rate_cents","publish_order","subspecialty_mask","last_open_day","start_on","state","type","work_mode","hourly_cents","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_hourly_rate" ON "postings" USING btree ("hourly_cents","publish_order","subspecialty_mask","last_open_day","start_on","rate_cents","state","type","rate_unit","work_mode","open_weekdays","open_mask","other_states") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "postings_to_close" ON "postings" USING btree ("last_open_day") WHERE "postings"."status" = 'open';--> statement-breakpoint
ALTER TABLE "offers" DROP COLUMN "leftover_posting_id";

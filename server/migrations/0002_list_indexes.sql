DROP INDEX "agreements_facility_id_position_index";--> statement-breakpoint
DROP INDEX "open_entries_by_facility";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "facility_id" uuid;--> statement-breakpoint
UPDATE "conversations" SET "facility_id" = "applications"."facility_id" FROM "applications" WHERE "applications"."id" = "conversations"."application_id";--> statement-breakpoint
ALTER TABLE "conversations" ALTER COLUMN "facility_id" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "agreements_by_facility" ON "agreements" USING btree ("facility_id",((case "status"
    when 'awaitingSignatures' then 2 + ("facility_signed_at" is null)::int
    when 'signed' then 1 else 0 end) * 1000000000000 + "position"));--> statement-breakpoint
CREATE INDEX "conversations_facility_id_position_index" ON "conversations" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "excluded_packets" ON "packets" USING btree ("user_id") WHERE "packets"."is_excluded";--> statement-breakpoint
CREATE INDEX "open_entries_by_facility" ON "timesheet_entries" USING btree ("facility_id","work_date","position") WHERE "timesheet_entries"."status" in ('submitted', 'disputed');
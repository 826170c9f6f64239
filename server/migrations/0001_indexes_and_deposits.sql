ALTER TABLE "deposits" DROP CONSTRAINT "deposits_payout_id_payouts_id_fk";
--> statement-breakpoint
DROP INDEX "applications_facility_id_index";--> statement-breakpoint
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_facility_id_position_index" ON "applications" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "messages_in_order" ON "thread_entries" USING btree ("conversation_id","sequence","sender_side") WHERE "thread_entries"."sender_side" is not null;--> statement-breakpoint
CREATE INDEX "open_postings_in_order" ON "postings" USING btree ("position") WHERE "postings"."status" = 'open';
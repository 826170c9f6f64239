CREATE SEQUENCE "public"."publish_order" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "facilities_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"time_zone" text NOT NULL,
	"billing_email" text NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"email" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_facilityId_email_unique" UNIQUE("facility_id","email")
);
--> statement-breakpoint
CREATE TABLE "kept_payees" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_email" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_details" text NOT NULL,
	"account_last4" text NOT NULL,
	"account_type" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "radiologists" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"full_name" text NOT NULL,
	"npi" text NOT NULL,
	"subspecialties" text[] NOT NULL,
	"licence_states" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer NOT NULL,
	"used_by" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text,
	"facility_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "members_have_a_facility" CHECK (("users"."role" is not distinct from 'facility') = ("users"."facility_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "agreements_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"offer_id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	"posting_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"facility_name" text NOT NULL,
	"radiologist_name" text NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"rate_cents" integer NOT NULL,
	"rate_unit" text NOT NULL,
	"fee_cents" integer NOT NULL,
	"shift_hours" numeric,
	"start_on" date NOT NULL,
	"end_on" date,
	"weekdays" smallint[],
	"days" date[],
	"expected_quantity" numeric,
	"terms" text NOT NULL,
	"clauses" jsonb NOT NULL,
	"consent" text NOT NULL,
	"terms_hash" text NOT NULL,
	"status" text NOT NULL,
	"facility_signer_id" uuid,
	"facility_signature" text,
	"facility_signed_at" timestamp (3) with time zone,
	"radiologist_signature" text,
	"radiologist_signed_at" timestamp (3) with time zone,
	"pdf_ref" uuid,
	"remind_at" timestamp (3) with time zone,
	"closed_on" date,
	"closed_by" text,
	"close_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "agreements_offerId_unique" UNIQUE("offer_id"),
	CONSTRAINT "signed_by_both_sides" CHECK (("agreements"."status" in ('signed', 'ended')) = ("agreements"."facility_signed_at" is not null and "agreements"."radiologist_signed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"posting_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_application_per_posting" UNIQUE("radiologist_id","posting_id")
);
--> statement-breakpoint
CREATE TABLE "guarantee_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "guarantee_claims_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agreement_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"last_day_on" date NOT NULL,
	"wants_credit" boolean NOT NULL,
	"status" text NOT NULL,
	"replacement_id" uuid,
	"refund_cents" bigint DEFAULT 0 NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guarantee_claims_agreementId_unique" UNIQUE("agreement_id")
);
--> statement-breakpoint
CREATE TABLE "billed_entries" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"line_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoice_lines_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid NOT NULL,
	"agreement_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"radiologist_name" text NOT NULL,
	"title" text NOT NULL,
	"work_month" text,
	"quantity" numeric NOT NULL,
	"rate_cents" integer NOT NULL,
	"rate_unit" text NOT NULL,
	"offer_fee_cents" integer NOT NULL,
	"line_total_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoices_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"facility_id" uuid NOT NULL,
	"facility_name" text NOT NULL,
	"kind" text NOT NULL,
	"period_month" text,
	"line_total_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL,
	"issued_on" date NOT NULL,
	"due_on" date NOT NULL,
	"payment_instructions" text NOT NULL,
	"pdf_ref" uuid,
	"mailed_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"paid_on" date,
	"payment_reference" text,
	"refund_cents" bigint DEFAULT 0 NOT NULL,
	"under_review_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "month_closes" (
	"facility_id" uuid PRIMARY KEY NOT NULL,
	"closed_through" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "conversations_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"application_id" uuid NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"facility_told_at" timestamp (3) with time zone,
	"radiologist_told_at" timestamp (3) with time zone,
	"untold_side" text,
	CONSTRAINT "conversations_applicationId_unique" UNIQUE("application_id")
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "read_marks_user_id_conversation_id_pk" PRIMARY KEY("user_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "thread_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"step" text,
	"sender_id" uuid,
	"sender_side" text,
	"client_id" uuid,
	"body" text DEFAULT '' NOT NULL,
	"attachment_ref" uuid,
	CONSTRAINT "one_entry_per_sequence" UNIQUE("conversation_id","sequence"),
	CONSTRAINT "one_message_per_client_id" UNIQUE("sender_id","client_id"),
	CONSTRAINT "messages_have_a_sender" CHECK (num_nonnulls("thread_entries"."sender_id", "thread_entries"."sender_side", "thread_entries"."client_id") = case when "thread_entries"."step" is null then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "file_uses" (
	"file_ref" uuid NOT NULL,
	"holder_kind" text NOT NULL,
	"holder_id" uuid NOT NULL,
	CONSTRAINT "file_uses_file_ref_holder_kind_holder_id_pk" PRIMARY KEY("file_ref","holder_kind","holder_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"unused_since" timestamp (3) with time zone,
	"is_erased" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_alert_progress" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"last_publish_order" bigint NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"by_push" boolean DEFAULT true NOT NULL,
	"by_email" boolean DEFAULT true NOT NULL,
	CONSTRAINT "notification_preferences_user_id_topic_pk" PRIMARY KEY("user_id","topic")
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offers_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"application_id" uuid NOT NULL,
	"posting_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"sent_by" uuid NOT NULL,
	"rate_cents" integer NOT NULL,
	"rate_unit" text NOT NULL,
	"fee_cents" integer NOT NULL,
	"start_on" date NOT NULL,
	"end_on" date,
	"weekdays" smallint[],
	"days" date[],
	"expected_quantity" numeric,
	"terms" text NOT NULL,
	"status" text NOT NULL,
	"is_revision" boolean DEFAULT false NOT NULL,
	"is_free_replacement" boolean DEFAULT false NOT NULL,
	"was_sent_with_fee" boolean DEFAULT false NOT NULL,
	"leftover_posting_id" uuid,
	"decline_reason" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"subject_id" text,
	"details" jsonb
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "postings_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"facility_id" uuid NOT NULL,
	"status" text NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"rate_cents" integer NOT NULL,
	"rate_unit" text NOT NULL,
	"shift_hours" numeric,
	"start_on" date NOT NULL,
	"end_on" date,
	"weekdays" smallint[],
	"days" date[],
	"expected_quantity" numeric,
	"subspecialties" text[] NOT NULL,
	"subspecialty_mask" integer NOT NULL,
	"modalities" text[] NOT NULL,
	"work_mode" text NOT NULL,
	"city" text,
	"state" text NOT NULL,
	"openings" integer NOT NULL,
	"openings_taken" integer DEFAULT 0 NOT NULL,
	"description_text" text NOT NULL,
	"attachment_ref" uuid,
	"attachment_url" text,
	"daily_start_time" text,
	"daily_start_zone" text,
	"studies_per_day" integer,
	"call_duty" text,
	"read_kind" text,
	"malpractice_cover" text,
	"travel_cover" text,
	"pacs" text,
	"credentialing_weeks" integer,
	"bonus_cents" integer,
	"leave_weeks" integer,
	"partnership_years" integer,
	"is_public" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"taken_down_reason" text,
	"applicants_seen_through" timestamp (3) with time zone,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"is_locked" boolean DEFAULT false NOT NULL,
	"publish_order" bigint,
	"hourly_cents" integer GENERATED ALWAYS AS (case rate_unit when 'hour' then rate_cents when 'shift' then floor(rate_cents / shift_hours)::integer end) STORED,
	"last_day" date GENERATED ALWAYS AS (coalesce(end_on, 'infinity')) STORED,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "openings_suffice" CHECK ("postings"."openings_taken" between 0 and "postings"."openings")
);
--> statement-breakpoint
CREATE TABLE "timesheet_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "timesheet_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agreement_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"work_date" date NOT NULL,
	"hours" numeric NOT NULL,
	"reads" integer,
	"shifts" integer,
	"quantity" numeric NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dispute_reason" text,
	"decision_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"flags_at" timestamp (3) with time zone NOT NULL,
	"escalates_at" timestamp (3) with time zone NOT NULL,
	"notice_sent" text,
	CONSTRAINT "confirmed_entries_say_when" CHECK (("timesheet_entries"."status" = 'confirmed') = ("timesheet_entries"."confirmed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "exclusion_list" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"loaded_at" timestamp (3) with time zone,
	"download_due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exclusion_rows" (
	"npi" text,
	"name_keys" text[] NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity_shares" (
	"user_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	CONSTRAINT "identity_shares_user_id_facility_id_pk" PRIMARY KEY("user_id","facility_id")
);
--> statement-breakpoint
CREATE TABLE "npi_owners" (
	"npi" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "npi_owners_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "packets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"lapses_at" timestamp (3) with time zone,
	"is_excluded" boolean DEFAULT false NOT NULL,
	"registry_record" jsonb,
	"registry_due_at" timestamp (3) with time zone,
	"screened_version" integer DEFAULT 0 NOT NULL,
	"exclusion_hits" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cleared_rows" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"licence_state" text,
	"file_ref" uuid,
	"expires_on" date,
	"submitted_file_ref" uuid,
	"submitted_expires_on" date,
	"reason" text,
	"checked_at" timestamp (3) with time zone,
	"queued_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"reminded_of" date,
	CONSTRAINT "one_item_of_each_kind" UNIQUE NULLS NOT DISTINCT("user_id","kind","licence_state")
);
--> statement-breakpoint
CREATE TABLE "bank_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_files_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_on" date NOT NULL,
	"modifier" text NOT NULL,
	"effective_on" date NOT NULL,
	"payout_count" integer NOT NULL,
	"total_cents" bigint NOT NULL,
	"sealed_content" text NOT NULL,
	"downloaded_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deposits" (
	"serial" integer PRIMARY KEY NOT NULL,
	"trace" text NOT NULL,
	"file_id" uuid NOT NULL,
	"payout_id" uuid,
	"status" text NOT NULL,
	"change_codes" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "deposits_trace_unique" UNIQUE("trace")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payouts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"line_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"agreement_id" uuid NOT NULL,
	"period_month" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"effective_on" date,
	"account_last4" text,
	"return_code" text,
	CONSTRAINT "payouts_lineId_unique" UNIQUE("line_id")
);
--> statement-breakpoint
CREATE TABLE "posting_drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"form" jsonb NOT NULL,
	"version" uuid NOT NULL,
	"saved_by" uuid,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "free_replacements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "free_replacements_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"posting_id" uuid NOT NULL,
	"status" text NOT NULL,
	"used_by_offer_id" uuid,
	CONSTRAINT "free_replacements_usedByOfferId_unique" UNIQUE("used_by_offer_id"),
	CONSTRAINT "used_by_one_offer" CHECK (("free_replacements"."status" = 'used') = ("free_replacements"."used_by_offer_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "saved_jobs" (
	"radiologist_id" uuid NOT NULL,
	"posting_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_jobs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "saved_jobs_radiologist_id_posting_id_pk" PRIMARY KEY("radiologist_id","posting_id")
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_payees" ADD CONSTRAINT "kept_payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radiologists" ADD CONSTRAINT "radiologists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_facility_signer_id_users_id_fk" FOREIGN KEY ("facility_signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guarantee_claims" ADD CONSTRAINT "guarantee_claims_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guarantee_claims" ADD CONSTRAINT "guarantee_claims_replacement_id_free_replacements_id_fk" FOREIGN KEY ("replacement_id") REFERENCES "public"."free_replacements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billed_entries" ADD CONSTRAINT "billed_entries_entry_id_timesheet_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."timesheet_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billed_entries" ADD CONSTRAINT "billed_entries_line_id_invoice_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."invoice_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_closes" ADD CONSTRAINT "month_closes_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_entries" ADD CONSTRAINT "thread_entries_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_entries" ADD CONSTRAINT "thread_entries_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_uses" ADD CONSTRAINT "file_uses_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_leftover_posting_id_postings_id_fk" FOREIGN KEY ("leftover_posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD CONSTRAINT "timesheet_entries_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD CONSTRAINT "timesheet_entries_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_entries" ADD CONSTRAINT "timesheet_entries_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_shares" ADD CONSTRAINT "identity_shares_user_id_packets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."packets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_shares" ADD CONSTRAINT "identity_shares_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "npi_owners" ADD CONSTRAINT "npi_owners_user_id_packets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."packets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packets" ADD CONSTRAINT "packets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_items" ADD CONSTRAINT "verification_items_user_id_packets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."packets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_file_id_bank_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."bank_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_line_id_invoice_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."invoice_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posting_drafts" ADD CONSTRAINT "posting_drafts_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posting_drafts" ADD CONSTRAINT "posting_drafts_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "free_replacements" ADD CONSTRAINT "free_replacements_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_facility_id_index" ON "users" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "agreements_facility_id_position_index" ON "agreements" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "agreements_radiologist_id_position_index" ON "agreements" USING btree ("radiologist_id","position");--> statement-breakpoint
CREATE INDEX "agreements_application_id_index" ON "agreements" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "agreements_to_remind" ON "agreements" USING btree ("remind_at") WHERE "agreements"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "applications_posting_id_position_index" ON "applications" USING btree ("posting_id","position");--> statement-breakpoint
CREATE INDEX "applications_radiologist_id_position_index" ON "applications" USING btree ("radiologist_id","position");--> statement-breakpoint
CREATE INDEX "applications_facility_id_index" ON "applications" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_invoice_id_index" ON "invoice_lines" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_radiologist_id_position_index" ON "invoice_lines" USING btree ("radiologist_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "one_placement_line" ON "invoice_lines" USING btree ("agreement_id") WHERE "invoice_lines"."work_month" is null;--> statement-breakpoint
CREATE INDEX "invoices_facility_id_position_index" ON "invoices" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "invoices_status_position_index" ON "invoices" USING btree ("status","position");--> statement-breakpoint
CREATE UNIQUE INDEX "one_invoice_per_month" ON "invoices" USING btree ("facility_id","period_month");--> statement-breakpoint
CREATE INDEX "invoices_under_review" ON "invoices" USING btree ("position") WHERE "invoices"."under_review_since" is not null;--> statement-breakpoint
CREATE INDEX "conversations_untold_side_index" ON "conversations" USING btree ("untold_side") WHERE "conversations"."untold_side" is not null;--> statement-breakpoint
CREATE INDEX "file_uses_holder_id_index" ON "file_uses" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "unused_files" ON "files" USING btree ("unused_since") WHERE not "files"."is_erased";--> statement-breakpoint
CREATE INDEX "push_tickets_sent_at_index" ON "push_tickets" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "push_tickets_token_index" ON "push_tickets" USING btree ("token");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_offer" ON "offers" USING btree ("application_id") WHERE "offers"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "live_offers_by_posting" ON "offers" USING btree ("posting_id") WHERE "offers"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "live_offers_by_expiry" ON "offers" USING btree ("expires_at") WHERE "offers"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "offers_application_id_position_index" ON "offers" USING btree ("application_id","position");--> statement-breakpoint
CREATE INDEX "offers_facility_id_position_index" ON "offers" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "offers_radiologist_id_index" ON "offers" USING btree ("radiologist_id");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_id_index" ON "audit_entries" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "feed_by_age" ON "postings" USING btree ("publish_order","subspecialty_mask","last_day","start_on","rate_cents","state","type","rate_unit","work_mode","hourly_cents","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_subspecialties" ON "postings" USING btree ("subspecialty_mask","publish_order","last_day","start_on","rate_cents","state","type","rate_unit","work_mode","hourly_cents","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_state" ON "postings" USING btree ("state","publish_order","subspecialty_mask","last_day","start_on","rate_cents","type","rate_unit","work_mode","hourly_cents","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_start" ON "postings" USING btree ("start_on","publish_order","subspecialty_mask","last_day","rate_cents","state","type","rate_unit","work_mode","hourly_cents","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_type" ON "postings" USING btree ("type","hourly_cents","publish_order","subspecialty_mask","last_day","start_on","rate_cents","state","rate_unit","work_mode","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_rate" ON "postings" USING btree ("rate_unit","rate_cents","publish_order","subspecialty_mask","last_day","start_on","state","type","work_mode","hourly_cents","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "feed_by_hourly_rate" ON "postings" USING btree ("hourly_cents","publish_order","subspecialty_mask","last_day","start_on","rate_cents","state","type","rate_unit","work_mode","weekdays","days") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "postings_facility_id_position_index" ON "postings" USING btree ("facility_id","position");--> statement-breakpoint
CREATE INDEX "postings_to_close" ON "postings" USING btree ("end_on") WHERE "postings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "timesheet_entries_agreement_id_work_date_index" ON "timesheet_entries" USING btree ("agreement_id","work_date");--> statement-breakpoint
CREATE INDEX "timesheet_entries_radiologist_id_work_date_index" ON "timesheet_entries" USING btree ("radiologist_id","work_date");--> statement-breakpoint
CREATE INDEX "open_entries_by_facility" ON "timesheet_entries" USING btree ("facility_id") WHERE "timesheet_entries"."status" in ('submitted', 'disputed');--> statement-breakpoint
CREATE INDEX "open_entries_by_deadline" ON "timesheet_entries" USING btree ("flags_at") WHERE "timesheet_entries"."status" in ('submitted', 'disputed');--> statement-breakpoint
CREATE INDEX "exclusion_rows_npi_index" ON "exclusion_rows" USING btree ("npi") WHERE "exclusion_rows"."npi" is not null;--> statement-breakpoint
CREATE INDEX "exclusion_rows_name_keys_index" ON "exclusion_rows" USING gin ("name_keys");--> statement-breakpoint
CREATE INDEX "verification_items_queued_at_index" ON "verification_items" USING btree ("queued_at") WHERE "verification_items"."queued_at" is not null;--> statement-breakpoint
CREATE INDEX "verification_items_expires_on_index" ON "verification_items" USING btree ("expires_on") WHERE "verification_items"."status" = 'verified';--> statement-breakpoint
CREATE UNIQUE INDEX "one_file_per_modifier" ON "bank_files" USING btree ("created_on","modifier");--> statement-breakpoint
CREATE INDEX "deposits_file_id_index" ON "deposits" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "deposits_payout_id_index" ON "deposits" USING btree ("payout_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_deposit" ON "deposits" USING btree ("payout_id") WHERE "deposits"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "payouts_invoice_id_index" ON "payouts" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "payouts_radiologist_id_position_index" ON "payouts" USING btree ("radiologist_id","position");--> statement-breakpoint
CREATE INDEX "unsent_payouts" ON "payouts" USING btree ("status","position") WHERE "payouts"."status" <> 'sent';--> statement-breakpoint
CREATE INDEX "posting_drafts_facility_id_index" ON "posting_drafts" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "posting_drafts_saved_by_index" ON "posting_drafts" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "free_replacements_posting_id_index" ON "free_replacements" USING btree ("posting_id");--> statement-breakpoint
CREATE INDEX "saved_jobs_radiologist_id_position_index" ON "saved_jobs" USING btree ("radiologist_id","position");
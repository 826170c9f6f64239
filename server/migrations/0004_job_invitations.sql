CREATE TABLE "job_invitations" (
	"posting_id" uuid NOT NULL,
	"radiologist_id" uuid NOT NULL,
	"from_application_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "job_invitations_posting_id_radiologist_id_pk" PRIMARY KEY("posting_id","radiologist_id")
);
--> statement-breakpoint
ALTER TABLE "job_invitations" ADD CONSTRAINT "job_invitations_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_invitations" ADD CONSTRAINT "job_invitations_radiologist_id_users_id_fk" FOREIGN KEY ("radiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_invitations" ADD CONSTRAINT "job_invitations_from_application_id_applications_id_fk" FOREIGN KEY ("from_application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "job_invitations_radiologist_id_from_application_id_index" ON "job_invitations" USING btree ("radiologist_id","from_application_id");
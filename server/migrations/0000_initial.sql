CREATE TABLE "failed_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"payload" jsonb NOT NULL,
	"error" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"credit_code" text,
	"industry" text NOT NULL,
	"size" text NOT NULL,
	"download_quota" integer DEFAULT 0 NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "companies_credit_code_unique" UNIQUE("credit_code"),
	CONSTRAINT "download_quota_not_negative" CHECK ("companies"."download_quota" >= 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"failed_attempt_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_type" text NOT NULL,
	"role" text NOT NULL,
	"company_id" uuid,
	"display_name" text,
	"phone" text,
	"language" text NOT NULL,
	"muted_sms_categories" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_account_type_unique" UNIQUE("phone","account_type")
);
--> statement-breakpoint
CREATE TABLE "application_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_ratings" (
	"application_id" uuid NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	CONSTRAINT "application_ratings_application_id_reviewer_id_pk" PRIMARY KEY("application_id","reviewer_id"),
	CONSTRAINT "rating_in_range" CHECK ("application_ratings"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"opening_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"candidate_id" uuid,
	"invited_phone" text,
	"invited_name" text,
	"external_id" text,
	"candidate_name" text,
	"candidate_phone" text,
	"interview_id" uuid,
	"report_id" uuid,
	"score" integer,
	"is_score_partial" boolean DEFAULT false NOT NULL,
	"human_rating" real,
	"progress" text NOT NULL,
	"decision" text,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"decision_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"review_requested_at" timestamp (3) with time zone,
	"review_reason" text,
	"reviewed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"status" text GENERATED ALWAYS AS (case when progress = 'completed' then coalesce(decision, progress) else progress end) STORED NOT NULL,
	"activity_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(completed_at, started_at, created_at)) STORED NOT NULL,
	"is_review_pending" boolean GENERATED ALWAYS AS (review_requested_at is not null and reviewed_at is null) STORED NOT NULL,
	"highest_score_rank" integer GENERATED ALWAYS AS (coalesce(100 - score + case when is_score_partial then 101 else 0 end, 202)) STORED NOT NULL,
	"lowest_score_rank" integer GENERATED ALWAYS AS (coalesce(score + case when is_score_partial then 101 else 0 end, 202)) STORED NOT NULL,
	"search_terms" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(array_remove(
  regexp_split_to_array(
    regexp_replace(
      lower(coalesce(candidate_name, '') || ' ' || coalesce(invited_name, '')),
      '([\u3400-\u9fff])', ' \1 ', 'g'),
    '[\s·.,-]+')
  || array[
    substr(coalesce(candidate_phone, invited_phone, ''), 2),
    right(coalesce(candidate_phone, invited_phone, ''), 11),
    right(coalesce(candidate_phone, invited_phone, ''), 4)],
  ''))) STORED,
	CONSTRAINT "applications_candidate_unique" UNIQUE("candidate_id","opening_id"),
	CONSTRAINT "applications_phone_unique" UNIQUE("invited_phone","opening_id")
);
--> statement-breakpoint
CREATE TABLE "content_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"industry" text NOT NULL,
	"title" jsonb NOT NULL,
	"aliases" jsonb NOT NULL,
	"competencies" jsonb NOT NULL,
	"key_terms" jsonb NOT NULL,
	"question_count" integer DEFAULT 0 NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"content_hash" text,
	CONSTRAINT "positions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position_id" uuid NOT NULL,
	"competency" text NOT NULL,
	"text" jsonb NOT NULL,
	"key_terms" jsonb NOT NULL,
	"source" text NOT NULL,
	"topic_index" integer,
	"is_retired" boolean DEFAULT false NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid,
	"kind" text NOT NULL,
	"text" text,
	"system_text" jsonb,
	"file_id" uuid,
	"report_id" uuid,
	"resume" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"is_withheld" boolean DEFAULT false NOT NULL,
	CONSTRAINT "messages_thread_sequence_unique" UNIQUE("thread_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "thread_reads_user_id_thread_id_pk" PRIMARY KEY("user_id","thread_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"company_id" uuid,
	"order_id" uuid,
	"subject" jsonb NOT NULL,
	"is_priority" boolean DEFAULT false NOT NULL,
	"expert_id" uuid,
	"claimed_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"notified_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "threads_order_id_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "courses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"category" text NOT NULL,
	"competency" text,
	"title" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	"cover" jsonb NOT NULL,
	"points" integer NOT NULL,
	"is_published" boolean NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"lesson_count" integer NOT NULL,
	"duration_seconds" jsonb NOT NULL,
	"search_terms" text[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "courses_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "course_points_not_negative" CHECK ("courses"."points" >= 0)
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"last_lesson_id" uuid,
	"completed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollments_user_id_course_id_pk" PRIMARY KEY("user_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "lesson_media" (
	"lesson_id" uuid NOT NULL,
	"language" text NOT NULL,
	"file_id" uuid,
	"bundled_name" text,
	"duration_seconds" integer NOT NULL,
	CONSTRAINT "lesson_media_lesson_id_language_pk" PRIMARY KEY("lesson_id","language"),
	CONSTRAINT "lesson_media_one_source" CHECK (num_nonnulls("lesson_media"."file_id", "lesson_media"."bundled_name") = 1)
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "lesson_progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"duration_seconds" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"client_id" text,
	"secret_hash" text,
	"webhook_url" text,
	"encrypted_webhook_secret" text,
	CONSTRAINT "integrations_client_id_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"type" text NOT NULL,
	"data" jsonb NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"attempts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"interview_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"question_id" uuid,
	"question" text NOT NULL,
	"competency" text NOT NULL,
	"key_terms" jsonb NOT NULL,
	"take_id" uuid,
	"retake_used" boolean DEFAULT false NOT NULL,
	"interruption_count" integer DEFAULT 0 NOT NULL,
	"video_asset_id" uuid,
	"video_bytes" integer DEFAULT 0 NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"video_content_type" text,
	"duration_sec" real,
	"thumbnail_asset_id" uuid,
	"transcript" text DEFAULT '' NOT NULL,
	"transcript_source" text,
	"assessed_at" timestamp (3) with time zone,
	"score" integer,
	"assessment" jsonb,
	"flag" text,
	"has_scoring_failed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "answers_interview_index_unique" UNIQUE("interview_id","index")
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"position_id" uuid NOT NULL,
	"opening_id" uuid,
	"language" text NOT NULL,
	"question_count" integer NOT NULL,
	"focus_competency" text,
	"status" text NOT NULL,
	"failure_reason" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "interviews_one_attempt_unique" UNIQUE("opening_id","candidate_id")
);
--> statement-breakpoint
CREATE TABLE "invitation_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"target" jsonb NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "custom_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"opening_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"text" text NOT NULL,
	"competency" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "openings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"position_id" uuid NOT NULL,
	"title" text NOT NULL,
	"city_code" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"language" text NOT NULL,
	"question_count" integer NOT NULL,
	"invite_code" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"deadline" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "openings_invite_code_unique" UNIQUE("invite_code"),
	CONSTRAINT "question_count_in_range" CHECK ("openings"."question_count" between 3 and 15)
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid,
	"action" text NOT NULL,
	"subject_id" text,
	"subject" jsonb NOT NULL,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_updates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"channel" text,
	"url" text,
	"candidate_name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"placed_by" uuid NOT NULL,
	"details" jsonb NOT NULL,
	"amount_fen" integer NOT NULL,
	"status" text NOT NULL,
	"previous_order_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"payment_url" text,
	"payment_refused_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"report_file_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"cancellation_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "orders_previous_order_id_unique" UNIQUE("previous_order_id"),
	CONSTRAINT "order_amount_positive" CHECK ("orders"."amount_fen" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"transaction_id" text NOT NULL,
	"outcome" text NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_fen" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"refund_reason" text,
	"refunded_at" timestamp (3) with time zone,
	"refunded_by" uuid,
	CONSTRAINT "payments_transaction_outcome_unique" UNIQUE("transaction_id","outcome")
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"code" text PRIMARY KEY NOT NULL,
	"amount_fen" integer NOT NULL,
	CONSTRAINT "price_positive" CHECK ("prices"."amount_fen" > 0)
);
--> statement-breakpoint
CREATE TABLE "points_balances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" integer NOT NULL,
	"last_check_in_at" timestamp (3) with time zone,
	CONSTRAINT "balance_not_negative" CHECK ("points_balances"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"source_key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "points_entries_source_unique" UNIQUE("user_id","reason","source_key")
);
--> statement-breakpoint
CREATE TABLE "downloads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"report_id" uuid,
	"snapshot" jsonb NOT NULL,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "downloads_company_candidate_unique" UNIQUE("company_id","candidate_id")
);
--> statement-breakpoint
CREATE TABLE "pool_blocks" (
	"candidate_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pool_blocks_candidate_id_company_id_pk" PRIMARY KEY("candidate_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "pool_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"position_id" uuid NOT NULL,
	"city_code" text NOT NULL,
	"experience_years" integer NOT NULL,
	"headline" text NOT NULL,
	"skills" text[] NOT NULL,
	"score" jsonb NOT NULL,
	"rank" integer NOT NULL,
	"search_keys" bigint[] NOT NULL,
	"thumbnail_asset_id" uuid,
	"interviewed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pool_cards_candidate_id_unique" UNIQUE("candidate_id")
);
--> statement-breakpoint
CREATE TABLE "pool_consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pool_profiles" (
	"candidate_id" uuid PRIMARY KEY NOT NULL,
	"opted_in" boolean DEFAULT false NOT NULL,
	"pinned_report_id" uuid,
	"is_awaiting_first_report" boolean DEFAULT false NOT NULL,
	"city_code" text,
	"experience_years" integer DEFAULT 0 NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "search_logs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "search_logs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"filters" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"interview_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"position_id" uuid NOT NULL,
	"overall" integer,
	"competency_scores" jsonb NOT NULL,
	"answer_count" integer NOT NULL,
	"scored_count" integer NOT NULL,
	"typed_count" integer NOT NULL,
	"flagged_count" integer NOT NULL,
	"scorer_name" text NOT NULL,
	"scorer_version" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_interview_id_unique" UNIQUE("interview_id")
);
--> statement-breakpoint
CREATE TABLE "resumes" (
	"candidate_id" uuid PRIMARY KEY NOT NULL,
	"sections" jsonb NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reward_id" uuid NOT NULL,
	"cost" integer NOT NULL,
	"status" text NOT NULL,
	"thread_id" uuid,
	"delivery_address" jsonb,
	"note" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"audience" text NOT NULL,
	"icon" text NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"cost" integer NOT NULL,
	"stock" integer NOT NULL,
	"is_listed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK ("rewards"."stock" >= 0),
	CONSTRAINT "cost_positive" CHECK ("rewards"."cost" > 0)
);
--> statement-breakpoint
CREATE TABLE "consent_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"requested_by" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"candidate_name" text,
	"position_id" uuid NOT NULL,
	"check_types" text[] NOT NULL,
	"answer" text,
	"answered_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "consent_requests_order_id_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "background_check_consents" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "report_shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "report_shares_report_company_unique" UNIQUE("report_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "credit_code_disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"credit_code" text NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "join_requests_user_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "seats_phone_unique" UNIQUE("phone","company_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_notes" ADD CONSTRAINT "application_notes_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_notes" ADD CONSTRAINT "application_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_ratings" ADD CONSTRAINT "application_ratings_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_ratings" ADD CONSTRAINT "application_ratings_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_opening_id_openings_id_fk" FOREIGN KEY ("opening_id") REFERENCES "public"."openings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_interview_id_interviews_id_fk" FOREIGN KEY ("interview_id") REFERENCES "public"."interviews"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_file_id_stored_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."stored_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_expert_id_users_id_fk" FOREIGN KEY ("expert_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_last_lesson_id_lessons_id_fk" FOREIGN KEY ("last_lesson_id") REFERENCES "public"."lessons"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_media" ADD CONSTRAINT "lesson_media_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_media" ADD CONSTRAINT "lesson_media_file_id_stored_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."stored_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_files" ADD CONSTRAINT "stored_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_deliveries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_interview_id_interviews_id_fk" FOREIGN KEY ("interview_id") REFERENCES "public"."interviews"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_opening_id_openings_id_fk" FOREIGN KEY ("opening_id") REFERENCES "public"."openings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_messages" ADD CONSTRAINT "invitation_messages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_messages" ADD CONSTRAINT "invitation_messages_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_questions" ADD CONSTRAINT "custom_questions_opening_id_openings_id_fk" FOREIGN KEY ("opening_id") REFERENCES "public"."openings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_updates" ADD CONSTRAINT "order_updates_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_placed_by_users_id_fk" FOREIGN KEY ("placed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_report_file_id_stored_files_id_fk" FOREIGN KEY ("report_file_id") REFERENCES "public"."stored_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_refunded_by_users_id_fk" FOREIGN KEY ("refunded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_balances" ADD CONSTRAINT "points_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_blocks" ADD CONSTRAINT "pool_blocks_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_blocks" ADD CONSTRAINT "pool_blocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_cards" ADD CONSTRAINT "pool_cards_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_cards" ADD CONSTRAINT "pool_cards_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_cards" ADD CONSTRAINT "pool_cards_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_consents" ADD CONSTRAINT "pool_consents_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_profiles" ADD CONSTRAINT "pool_profiles_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_profiles" ADD CONSTRAINT "pool_profiles_pinned_report_id_reports_id_fk" FOREIGN KEY ("pinned_report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_logs" ADD CONSTRAINT "search_logs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_interview_id_interviews_id_fk" FOREIGN KEY ("interview_id") REFERENCES "public"."interviews"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resumes" ADD CONSTRAINT "resumes_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_requests" ADD CONSTRAINT "consent_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_requests" ADD CONSTRAINT "consent_requests_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_requests" ADD CONSTRAINT "consent_requests_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_requests" ADD CONSTRAINT "consent_requests_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "background_check_consents" ADD CONSTRAINT "background_check_consents_request_id_consent_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."consent_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_code_disputes" ADD CONSTRAINT "credit_code_disputes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_code_disputes" ADD CONSTRAINT "credit_code_disputes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failed_jobs_created_at_id_index" ON "failed_jobs" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "companies_created_at_id_index" ON "companies" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "companies_suspended_index" ON "companies" USING btree ("created_at","id") WHERE suspended_at is not null;--> statement-breakpoint
CREATE INDEX "companies_name_search_index" ON "companies" USING gin ((string_to_array(regexp_replace(substr(lower("name"), 1), '..', '\&' || chr(1), 'g'), chr(1)) || string_to_array(regexp_replace(substr(lower("name"), 2), '..', '\&' || chr(1), 'g'), chr(1)))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "companies_credit_code_search_index" ON "companies" USING gin ((string_to_array(regexp_replace(substr(lower("credit_code"), 1), '..', '\&' || chr(1), 'g'), chr(1)) || string_to_array(regexp_replace(substr(lower("credit_code"), 2), '..', '\&' || chr(1), 'g'), chr(1)))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "companies_search_order_index" ON "companies" USING btree (("verified_at" is null),length("name"),"id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "users_account_type_created_at_id_index" ON "users" USING btree ("account_type","created_at","id");--> statement-breakpoint
CREATE INDEX "application_notes_application_id_created_at_id_index" ON "application_notes" USING btree ("application_id","created_at","id");--> statement-breakpoint
CREATE INDEX "application_notes_author_id_index" ON "application_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "application_ratings_reviewer_id_index" ON "application_ratings" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "applications_candidate_id_activity_at_id_index" ON "applications" USING btree ("candidate_id","activity_at","id");--> statement-breakpoint
CREATE INDEX "applications_funnel_index" ON "applications" USING btree ("opening_id","decision","started_at","completed_at");--> statement-breakpoint
CREATE INDEX "applications_interview_id_index" ON "applications" USING btree ("interview_id");--> statement-breakpoint
CREATE INDEX "applications_report_id_index" ON "applications" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "applications_company_id_updated_at_id_index" ON "applications" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "applications_new_reports_index" ON "applications" USING btree ("company_id","activity_at","id") WHERE status = 'completed';--> statement-breakpoint
CREATE INDEX "applications_search_terms_index" ON "applications" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "applications_date_index" ON "applications" USING btree ("opening_id","activity_at","id");--> statement-breakpoint
CREATE INDEX "applications_status_date_index" ON "applications" USING btree ("opening_id","status","activity_at","id");--> statement-breakpoint
CREATE INDEX "applications_review_date_index" ON "applications" USING btree ("opening_id","activity_at","id") WHERE is_review_pending;--> statement-breakpoint
CREATE INDEX "applications_highest_index" ON "applications" USING btree ("opening_id","highest_score_rank","id");--> statement-breakpoint
CREATE INDEX "applications_status_highest_index" ON "applications" USING btree ("opening_id","status","highest_score_rank","id");--> statement-breakpoint
CREATE INDEX "applications_review_highest_index" ON "applications" USING btree ("opening_id","highest_score_rank","id") WHERE is_review_pending;--> statement-breakpoint
CREATE INDEX "applications_lowest_index" ON "applications" USING btree ("opening_id","lowest_score_rank","id");--> statement-breakpoint
CREATE INDEX "applications_status_lowest_index" ON "applications" USING btree ("opening_id","status","lowest_score_rank","id");--> statement-breakpoint
CREATE INDEX "applications_review_lowest_index" ON "applications" USING btree ("opening_id","lowest_score_rank","id") WHERE is_review_pending;--> statement-breakpoint
CREATE INDEX "questions_position_id_index" ON "questions" USING btree ("position_id");--> statement-breakpoint
CREATE INDEX "questions_retired_index" ON "questions" USING btree ("position_id","competency","id") WHERE "questions"."is_retired";--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_file_id_index" ON "messages" USING btree ("file_id") WHERE "messages"."file_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_report_id_index" ON "messages" USING btree ("report_id") WHERE "messages"."report_id" is not null;--> statement-breakpoint
CREATE INDEX "threads_owner_id_last_message_at_id_index" ON "threads" USING btree ("owner_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_company_id_last_message_at_id_index" ON "threads" USING btree ("company_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_expert_id_last_message_at_id_index" ON "threads" USING btree ("expert_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_company_id_type_last_message_at_id_index" ON "threads" USING btree ("company_id","type","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_expert_id_type_last_message_at_id_index" ON "threads" USING btree ("expert_id","type","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_open_index" ON "threads" USING btree ("expert_id","type") WHERE "threads"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "threads_queue_index" ON "threads" USING btree ((not "is_priority"),"created_at","id") WHERE "threads"."expert_id" is null and "threads"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "threads_type_queue_index" ON "threads" USING btree ("type",(not "is_priority"),"created_at","id") WHERE "threads"."expert_id" is null and "threads"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "courses_published_index" ON "courses" USING btree ("sequence") WHERE "courses"."is_published";--> statement-breakpoint
CREATE INDEX "courses_draft_index" ON "courses" USING btree ("sequence") WHERE not "courses"."is_published";--> statement-breakpoint
CREATE INDEX "courses_category_sequence_lesson_count_index" ON "courses" USING btree ("category","sequence","lesson_count") WHERE "courses"."is_published";--> statement-breakpoint
CREATE INDEX "courses_competency_sequence_index" ON "courses" USING btree ("competency","sequence") WHERE "courses"."is_published";--> statement-breakpoint
CREATE INDEX "courses_search_terms_index" ON "courses" USING gin ("search_terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "enrollments_user_id_updated_at_course_id_index" ON "enrollments" USING btree ("user_id","updated_at","course_id");--> statement-breakpoint
CREATE INDEX "enrollments_course_id_index" ON "enrollments" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "enrollments_last_lesson_id_index" ON "enrollments" USING btree ("last_lesson_id");--> statement-breakpoint
CREATE INDEX "lesson_media_file_id_index" ON "lesson_media" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "lesson_progress_lesson_id_index" ON "lesson_progress" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "lessons_course_id_index_index" ON "lessons" USING btree ("course_id","index");--> statement-breakpoint
CREATE INDEX "stored_files_owner_id_index" ON "stored_files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_company_id_created_at_id_index" ON "webhook_deliveries" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_created_at_index" ON "webhook_deliveries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "interviews_candidate_id_started_at_id_index" ON "interviews" USING btree ("candidate_id","started_at","id");--> statement-breakpoint
CREATE INDEX "interviews_not_done_index" ON "interviews" USING btree ("candidate_id","started_at","id") WHERE status <> 'done' and deleted_at is null;--> statement-breakpoint
CREATE INDEX "interviews_candidate_id_position_id_started_at_index" ON "interviews" USING btree ("candidate_id","position_id","started_at");--> statement-breakpoint
CREATE INDEX "interviews_status_expires_at_index" ON "interviews" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "invitation_messages_company_id_kind_created_at_index" ON "invitation_messages" USING btree ("company_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "invitation_messages_application_id_index" ON "invitation_messages" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "custom_questions_opening_id_index_index" ON "custom_questions" USING btree ("opening_id","index");--> statement-breakpoint
CREATE INDEX "openings_company_id_created_at_id_index" ON "openings" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "openings_company_id_status_created_at_id_index" ON "openings" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_id_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_action_created_at_id_index" ON "audit_entries" USING btree ("action","created_at","id");--> statement-breakpoint
CREATE INDEX "order_updates_order_id_created_at_index" ON "order_updates" USING btree ("order_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_company_id_created_at_id_index" ON "orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_placed_by_index" ON "orders" USING btree ("placed_by");--> statement-breakpoint
CREATE INDEX "orders_report_file_id_index" ON "orders" USING btree ("report_file_id");--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("expires_at") WHERE status = 'pending_payment';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_applied_index" ON "payments" USING btree ("order_id") WHERE outcome = 'paid' and refund_reason is null;--> statement-breakpoint
CREATE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_refund_due_index" ON "payments" USING btree ("received_at","id") WHERE refund_reason is not null and refunded_at is null;--> statement-breakpoint
CREATE INDEX "payments_refunded_index" ON "payments" USING btree ("received_at","id") WHERE refunded_at is not null;--> statement-breakpoint
CREATE INDEX "points_entries_user_id_created_at_id_index" ON "points_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "downloads_company_id_created_at_id_index" ON "downloads" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "downloads_candidate_id_created_at_id_index" ON "downloads" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "downloads_name_search_index" ON "downloads" USING gin ((string_to_array(regexp_replace(substr(lower("snapshot" ->> 'displayName'), 1), '..', '\&' || chr(1), 'g'), chr(1)) || string_to_array(regexp_replace(substr(lower("snapshot" ->> 'displayName'), 2), '..', '\&' || chr(1), 'g'), chr(1)))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "downloads_report_id_index" ON "downloads" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "pool_blocks_company_id_index" ON "pool_blocks" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "pool_cards_report_id_index" ON "pool_cards" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "pool_cards_rank_id_index" ON "pool_cards" USING btree ("rank","id");--> statement-breakpoint
CREATE INDEX "pool_cards_position_id_rank_id_index" ON "pool_cards" USING btree ("position_id","rank","id");--> statement-breakpoint
CREATE INDEX "pool_cards_city_code_rank_id_index" ON "pool_cards" USING btree ("city_code","rank","id");--> statement-breakpoint
CREATE INDEX "pool_cards_position_id_city_code_rank_id_index" ON "pool_cards" USING btree ("position_id","city_code","rank","id");--> statement-breakpoint
CREATE INDEX "pool_cards_search_keys_index" ON "pool_cards" USING gin ("search_keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "pool_consents_candidate_id_granted_at_index" ON "pool_consents" USING btree ("candidate_id","granted_at");--> statement-breakpoint
CREATE UNIQUE INDEX "pool_consents_one_active_index" ON "pool_consents" USING btree ("candidate_id") WHERE "pool_consents"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "pool_profiles_pinned_report_id_index" ON "pool_profiles" USING btree ("pinned_report_id");--> statement-breakpoint
CREATE INDEX "search_logs_company_id_id_index" ON "search_logs" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "reports_candidate_id_created_at_id_index" ON "reports" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "redemptions_user_id_created_at_id_index" ON "redemptions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "redemptions_status_created_at_id_index" ON "redemptions" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "redemptions_thread_id_index" ON "redemptions" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "rewards_cost_id_index" ON "rewards" USING btree ("cost","id");--> statement-breakpoint
CREATE INDEX "consent_requests_company_id_created_at_id_index" ON "consent_requests" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "consent_requests_candidate_id_created_at_id_index" ON "consent_requests" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "background_check_consents_request_id_index" ON "background_check_consents" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "report_shares_company_id_created_at_id_index" ON "report_shares" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_code_disputes_open_unique" ON "credit_code_disputes" USING btree ("user_id","company_id") WHERE "credit_code_disputes"."status" = 'open';--> statement-breakpoint
CREATE INDEX "credit_code_disputes_user_id_created_at_index" ON "credit_code_disputes" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "credit_code_disputes_status_created_at_id_index" ON "credit_code_disputes" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "join_requests_company_id_status_created_at_index" ON "join_requests" USING btree ("company_id","status","created_at");--> statement-breakpoint
CREATE INDEX "seats_company_id_index" ON "seats" USING btree ("company_id");
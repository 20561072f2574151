CREATE TYPE "public"."cancel_reason" AS ENUM('driver', 'queue_timeout', 'verdict_timeout');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('ja', 'en');--> statement-breakpoint
CREATE TYPE "public"."officer_role" AS ENUM('officer', 'manager');--> statement-breakpoint
CREATE TYPE "public"."photo_source" AS ENUM('camera', 'gallery');--> statement-breakpoint
CREATE TYPE "public"."request_kind" AS ENUM('departure', 'return', 'other');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn', 'expired');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('return_change', 'out_of_hours');--> statement-breakpoint
CREATE TYPE "public"."review_flag" AS ENUM('positive_reading', 'earlier_positive_reading', 'health_check_failed', 'gallery_photo', 'stale_photo', 'duplicate_photo', 'odometer_mismatch');--> statement-breakpoint
CREATE TYPE "public"."roll_call_kind" AS ENUM('departure', 'return', 'out_of_hours');--> statement-breakpoint
CREATE TYPE "public"."roll_call_status" AS ENUM('draft', 'queued', 'in_session', 'approved', 'rejected', 'redo', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."trip_correction_type" AS ENUM('correction', 'close');--> statement-breakpoint
CREATE TYPE "public"."trip_status" AS ENUM('planned', 'on_duty', 'returned');--> statement-breakpoint
CREATE TYPE "public"."verification_method" AS ENUM('video', 'phone', 'in_person');--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"driver_id" uuid,
	"officer_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "auth_sessions_has_one_account" CHECK (num_nonnulls(driver_id, officer_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"event_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"allow_gallery_photo" boolean DEFAULT false NOT NULL,
	"retention_days" integer DEFAULT 365 NOT NULL,
	"time_zone" text DEFAULT 'Asia/Tokyo' NOT NULL,
	CONSTRAINT "companies_code_unique" UNIQUE("code"),
	CONSTRAINT "companies_code_is_normalized" CHECK (code ~ '^[A-Z0-9]+$'),
	CONSTRAINT "companies_retention_is_at_least_one_year" CHECK (retention_days >= 365)
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"default_vehicle_id" uuid,
	"default_waypoints" text[] DEFAULT '{}' NOT NULL,
	"locale" "locale" DEFAULT 'ja' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "drivers_company_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "officers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "officer_role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "officers_company_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"plate_number" text NOT NULL,
	"normalized_plate_number" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "vehicles_company_plate_unique" UNIQUE("company_id","normalized_plate_number")
);
--> statement-breakpoint
CREATE TABLE "driver_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"trip_id" uuid,
	"type" "request_type" NOT NULL,
	"kind" "request_kind",
	"requested_time" timestamp (3) with time zone NOT NULL,
	"previous_time" timestamp (3) with time zone,
	"reason" text NOT NULL,
	"status" "request_status" NOT NULL,
	"response" text,
	"responded_by" text,
	"responded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "driver_requests_kind_matches_type" CHECK ((type = 'out_of_hours') = (kind IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orphaned_photos" (
	"photo_key" text PRIMARY KEY NOT NULL,
	"deletable_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "roll_call_confirmations" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "roll_call_confirmations_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"roll_call_id" uuid NOT NULL,
	"officer_id" uuid NOT NULL,
	"officer_name" text NOT NULL,
	"confirmed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"trip_id" uuid,
	"request_id" uuid,
	"kind" "roll_call_kind" NOT NULL,
	"status" "roll_call_status" NOT NULL,
	"driver_name" text NOT NULL,
	"plate_number" text NOT NULL,
	"reading_mg_l" numeric(3, 2),
	"ill" boolean NOT NULL,
	"fatigued" boolean NOT NULL,
	"slept" boolean NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"departed_at" timestamp (3) with time zone,
	"expected_return_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"waypoints" text[] DEFAULT '{}' NOT NULL,
	"start_odometer_km" numeric(8, 1),
	"end_odometer_km" numeric(8, 1),
	"distance_km" numeric(8, 1) GENERATED ALWAYS AS (CASE WHEN end_odometer_km >= start_odometer_km THEN end_odometer_km - start_odometer_km END) STORED,
	"draft_sha256" text,
	"draft_saved_at" timestamp (3) with time zone,
	"photo_key" text,
	"photo_sha256" text,
	"photo_source" "photo_source",
	"photo_captured_at" timestamp (3) with time zone,
	"queued_at" timestamp (3) with time zone,
	"date" date,
	"review_flags" "review_flag"[] DEFAULT '{}' NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"officer_id" uuid,
	"officer_name" text,
	"joined_at" timestamp (3) with time zone,
	"driver_connected_at" timestamp (3) with time zone,
	"officer_connected_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"alcohol_detected" boolean,
	"verification_method" "verification_method",
	"officer_comment" text,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" "cancel_reason",
	"expires_at" timestamp (3) with time zone,
	"manager_confirmed_at" timestamp (3) with time zone,
	"manager_confirmed_by" text,
	CONSTRAINT "roll_calls_reading_is_not_negative" CHECK (reading_mg_l >= 0),
	CONSTRAINT "roll_calls_has_trip" CHECK (kind = 'out_of_hours' OR trip_id IS NOT NULL),
	CONSTRAINT "roll_calls_queueing_matches_status" CHECK ((status = 'draft') = (queued_at IS NULL)),
	CONSTRAINT "roll_calls_sent_is_complete" CHECK (status = 'draft' OR num_nulls(date, reading_mg_l, photo_key) = 0),
	CONSTRAINT "roll_calls_deadline_matches_status" CHECK ((status IN ('queued', 'in_session')) = (deadline_at IS NOT NULL)),
	CONSTRAINT "roll_calls_verdict_is_complete" CHECK (status NOT IN ('approved', 'rejected', 'redo') OR num_nulls(decided_at, officer_name, alcohol_detected, verification_method, expires_at) = 0),
	CONSTRAINT "roll_calls_cancellation_is_complete" CHECK (status <> 'cancelled' OR num_nulls(cancelled_at, cancel_reason, expires_at) = 0),
	CONSTRAINT "roll_calls_no_departure_with_alcohol" CHECK (NOT (kind = 'departure' AND status = 'approved' AND alcohol_detected))
);
--> statement-breakpoint
CREATE TABLE "trip_corrections" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "trip_corrections_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"type" "trip_correction_type" NOT NULL,
	"previous_values" jsonb NOT NULL,
	"new_values" jsonb NOT NULL,
	"reason" text NOT NULL,
	"officer_id" uuid NOT NULL,
	"officer_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"plate_number" text NOT NULL,
	"status" "trip_status" NOT NULL,
	"date" date NOT NULL,
	"departed_at" timestamp (3) with time zone,
	"expected_return_at" timestamp (3) with time zone NOT NULL,
	"returned_at" timestamp (3) with time zone,
	"waypoints" text[] NOT NULL,
	"start_odometer_km" numeric(8, 1) NOT NULL,
	"end_odometer_km" numeric(8, 1),
	"distance_km" numeric(8, 1) GENERATED ALWAYS AS (end_odometer_km - start_odometer_km) STORED,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "trips_departure_matches_status" CHECK ((status = 'planned') = (departed_at IS NULL)),
	CONSTRAINT "trips_return_matches_status" CHECK (num_nonnulls(returned_at, expires_at) = CASE status WHEN 'returned' THEN 2 ELSE 0 END),
	CONSTRAINT "trips_times_are_ordered" CHECK (returned_at >= departed_at),
	CONSTRAINT "trips_odometers_are_ordered" CHECK (start_odometer_km >= 0 AND end_odometer_km >= start_odometer_km)
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_officer_id_officers_id_fk" FOREIGN KEY ("officer_id") REFERENCES "public"."officers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_default_vehicle_id_vehicles_id_fk" FOREIGN KEY ("default_vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officers" ADD CONSTRAINT "officers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_requests" ADD CONSTRAINT "driver_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_requests" ADD CONSTRAINT "driver_requests_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_requests" ADD CONSTRAINT "driver_requests_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_confirmations" ADD CONSTRAINT "roll_call_confirmations_roll_call_id_roll_calls_id_fk" FOREIGN KEY ("roll_call_id") REFERENCES "public"."roll_calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_confirmations" ADD CONSTRAINT "roll_call_confirmations_officer_id_officers_id_fk" FOREIGN KEY ("officer_id") REFERENCES "public"."officers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_request_id_driver_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."driver_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_officer_id_officers_id_fk" FOREIGN KEY ("officer_id") REFERENCES "public"."officers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_corrections" ADD CONSTRAINT "trip_corrections_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_corrections" ADD CONSTRAINT "trip_corrections_officer_id_officers_id_fk" FOREIGN KEY ("officer_id") REFERENCES "public"."officers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_by_driver" ON "auth_sessions" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_by_officer" ON "auth_sessions" USING btree ("officer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "driver_requests_one_pending_per_trip" ON "driver_requests" USING btree ("driver_id","trip_id","type") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "driver_requests_one_pending_without_trip" ON "driver_requests" USING btree ("driver_id","type") WHERE status = 'pending' AND trip_id IS NULL;--> statement-breakpoint
CREATE INDEX "driver_requests_by_driver" ON "driver_requests" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "driver_requests_by_company" ON "driver_requests" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "driver_requests_by_company_status" ON "driver_requests" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "driver_requests_by_deadline" ON "driver_requests" USING btree ("requested_time") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "driver_requests_by_trip" ON "driver_requests" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "driver_requests_by_expiry" ON "driver_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_by_next_attempt" ON "mail_outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "orphaned_photos_by_deletable_at" ON "orphaned_photos" USING btree ("deletable_at");--> statement-breakpoint
CREATE INDEX "roll_call_confirmations_by_roll_call" ON "roll_call_confirmations" USING btree ("roll_call_id");--> statement-breakpoint
CREATE UNIQUE INDEX "roll_calls_one_active_per_driver" ON "roll_calls" USING btree ("driver_id") WHERE deadline_at IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "roll_calls_by_photo_key" ON "roll_calls" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "roll_calls_by_photo_sha256" ON "roll_calls" USING btree ("photo_sha256","company_id");--> statement-breakpoint
CREATE INDEX "roll_calls_by_driver" ON "roll_calls" USING btree ("driver_id","queued_at","id");--> statement-breakpoint
CREATE INDEX "roll_calls_by_vehicle" ON "roll_calls" USING btree ("vehicle_id","queued_at","id");--> statement-breakpoint
CREATE INDEX "roll_calls_by_company" ON "roll_calls" USING btree ("company_id","queued_at","id");--> statement-breakpoint
CREATE INDEX "roll_calls_by_company_status" ON "roll_calls" USING btree ("company_id","status","queued_at","id");--> statement-breakpoint
CREATE INDEX "roll_calls_unconfirmed_by_company" ON "roll_calls" USING btree ("company_id","queued_at","id") WHERE manager_confirmed_at IS NULL;--> statement-breakpoint
CREATE INDEX "roll_calls_by_trip" ON "roll_calls" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "roll_calls_by_request" ON "roll_calls" USING btree ("request_id") WHERE request_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "roll_calls_by_expiry" ON "roll_calls" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "roll_calls_drafts_by_age" ON "roll_calls" USING btree ("draft_saved_at") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "trip_corrections_by_trip" ON "trip_corrections" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_planned_per_driver" ON "trips" USING btree ("driver_id") WHERE status = 'planned';--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_on_duty_per_driver" ON "trips" USING btree ("driver_id") WHERE status = 'on_duty';--> statement-breakpoint
CREATE INDEX "trips_by_company" ON "trips" USING btree ("company_id","departed_at","id");--> statement-breakpoint
CREATE INDEX "trips_on_duty_by_company" ON "trips" USING btree ("company_id","departed_at","id") WHERE status = 'on_duty';--> statement-breakpoint
CREATE INDEX "trips_by_driver" ON "trips" USING btree ("driver_id","departed_at","id");--> statement-breakpoint
CREATE INDEX "trips_by_driver_return" ON "trips" USING btree ("driver_id","returned_at");--> statement-breakpoint
CREATE INDEX "trips_by_vehicle" ON "trips" USING btree ("vehicle_id","departed_at","id");--> statement-breakpoint
CREATE INDEX "trips_by_expiry" ON "trips" USING btree ("expires_at");
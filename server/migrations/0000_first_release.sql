CREATE TABLE "social_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"network" text NOT NULL,
	"handle" text NOT NULL,
	"kind" text NOT NULL,
	"external_id" text NOT NULL,
	"token_status" text DEFAULT 'connected' NOT NULL,
	"token_expires_at" timestamp(3) with time zone,
	"sealed_tokens" text,
	"connection_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"renewing_until" timestamp(3) with time zone,
	"warned_of_expiry" timestamp(3) with time zone,
	"grantor_id" text,
	"avatar_url" text,
	"approver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "social_accounts_once" UNIQUE("workspace_id","network","external_id")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid,
	"network" text NOT NULL,
	"return_to" text NOT NULL,
	"state" text,
	"sealed_verifier" text NOT NULL,
	"ticket" text,
	"sealed_grant" text,
	"refusal" text,
	"connected_ids" uuid[],
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "connections_state_unique" UNIQUE("state"),
	CONSTRAINT "connections_ticket_unique" UNIQUE("ticket")
);
--> statement-breakpoint
CREATE TABLE "data_deletions" (
	"code" text PRIMARY KEY NOT NULL,
	"completed_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	"last_seen" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "imported_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"external_post_id" text NOT NULL,
	"format" text NOT NULL,
	"caption" text NOT NULL,
	"permalink" text,
	"thumb_key" text,
	"published_at" timestamp(3) with time zone NOT NULL,
	"seen_at" timestamp(3) with time zone NOT NULL,
	"look_alike_id" uuid,
	"is_gone" boolean DEFAULT false NOT NULL,
	CONSTRAINT "imported_posts_once" UNIQUE("account_id","external_post_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"route" text NOT NULL,
	"key" text NOT NULL,
	"workspace_id" uuid,
	"answer" json,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_route_key_pk" PRIMARY KEY("user_id","route","key")
);
--> statement-breakpoint
CREATE TABLE "media_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"upload_id" uuid,
	"type" text NOT NULL,
	"storage_key" text NOT NULL,
	"thumb_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" double precision,
	"size_bytes" integer NOT NULL,
	"video" jsonb,
	"label" text DEFAULT '' NOT NULL,
	"search_label" text DEFAULT '' NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"email" text NOT NULL,
	"mailing_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"code_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reset_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"timezone" text NOT NULL,
	"default_posting_time" text DEFAULT '18:00' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"format" text NOT NULL,
	"media_ids" uuid[] NOT NULL,
	"caption" text NOT NULL,
	"scheduled_at" timestamp(3) with time zone,
	"publish_mode" text NOT NULL,
	"status" text NOT NULL,
	"by_hand" boolean DEFAULT false NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"grid_order" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "posts_grid_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"external_post_id" text,
	"permalink" text,
	"published_at" timestamp(3) with time zone,
	"error_code" text,
	"error_message" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp(3) with time zone,
	"step" text,
	"look_at" timestamp(3) with time zone,
	"claim" uuid,
	"prepared" jsonb,
	"prepared_at" timestamp(3) with time zone,
	"turn_at" timestamp(3) with time zone,
	"sent_at" timestamp(3) with time zone,
	"doubt" jsonb,
	"faults" text[] DEFAULT '{}' NOT NULL,
	"notified_at" timestamp(3) with time zone,
	"claimed_by" uuid,
	"claimed_at" timestamp(3) with time zone,
	"snoozed_until" timestamp(3) with time zone,
	"handled_by" uuid,
	"handled_at" timestamp(3) with time zone,
	"follow_up" text,
	"follow_up_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"beat_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_events" (
	"post_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "post_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"scheduled_at" timestamp(3) with time zone,
	"message" text,
	CONSTRAINT "post_events_post_id_id_pk" PRIMARY KEY("post_id","id")
);
--> statement-breakpoint
ALTER TABLE "social_accounts" ADD CONSTRAINT "social_accounts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_account_id_social_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."social_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_posts" ADD CONSTRAINT "imported_posts_account_id_social_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."social_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_items" ADD CONSTRAINT "media_items_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_account_id_social_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."social_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_events" ADD CONSTRAINT "post_events_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_session" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "imported_posts_by_time" ON "imported_posts" USING btree ("account_id","published_at","id");--> statement-breakpoint
CREATE INDEX "imported_posts_by_look_alike" ON "imported_posts" USING btree ("look_alike_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_age" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "media_items_newest" ON "media_items" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "media_items_by_type" ON "media_items" USING btree ("workspace_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "media_items_by_use" ON "media_items" USING btree ("workspace_id",least("used_count", 1),"created_at","id");--> statement-breakpoint
CREATE INDEX "media_items_by_label" ON "media_items" USING gin ("search_label" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "invites_open" ON "invites" USING btree ("workspace_id","email") WHERE "invites"."used_by" is null;--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_of_workspace" ON "posts" USING btree ("workspace_id",coalesce("scheduled_at", 'infinity'::timestamptz),"grid_order");--> statement-breakpoint
CREATE INDEX "posts_of_account" ON "posts" USING btree ("account_id",coalesce("scheduled_at", 'infinity'::timestamptz),"grid_order");--> statement-breakpoint
CREATE INDEX "posts_by_status" ON "posts" USING btree ("workspace_id","status");--> statement-breakpoint
CREATE INDEX "posts_by_next_step" ON "posts" USING btree ((case when "status" = 'scheduled' and "publish_mode" = 'notify' then 'notify' when "status" = 'scheduled' then coalesce("step", 'start') when "status" = 'publishing' or "step" = 'link' then "step" end),coalesce("look_at", "scheduled_at")) WHERE (case when "posts"."status" = 'scheduled' and "posts"."publish_mode" = 'notify' then 'notify' when "posts"."status" = 'scheduled' then coalesce("posts"."step", 'start') when "posts"."status" = 'publishing' or "posts"."step" = 'link' then "posts"."step" end) is not null;--> statement-breakpoint
CREATE INDEX "posts_in_line" ON "posts" USING btree ("account_id","scheduled_at","grid_order") WHERE "posts"."publish_mode" = 'auto' and "posts"."status" in ('scheduled', 'publishing');--> statement-breakpoint
CREATE INDEX "posts_published" ON "posts" USING btree ("account_id",coalesce("published_at", "updated_at"),"id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_by_media" ON "posts" USING gin ("media_ids");
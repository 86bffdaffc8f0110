CREATE TYPE "public"."external_record_type" AS ENUM('product', 'stock_level', 'customer', 'order', 'payment', 'failed_payment', 'refund', 'lookup_key');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('running', 'previewed', 'imported', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."integration_kind" AS ENUM('storefront_api', 'site_analytics', 'customer_portal');--> statement-breakpoint
CREATE TYPE "public"."integration_status" AS ENUM('ok', 'error');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_type" AS ENUM('allocation', 'allocation_reversal', 'payment_refund', 'payment_void', 'order_refund', 'write_off', 'write_off_reversal');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('image', 'file');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('new_order', 'failed_payment', 'quote_expiring', 'new_chat_message', 'low_stock');--> statement-breakpoint
CREATE TYPE "public"."order_event_type" AS ENUM('created', 'edited', 'status_changed', 'note', 'payment_failed');--> statement-breakpoint
CREATE TYPE "public"."order_source" AS ENUM('app', 'storefront', 'import');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending', 'processing', 'on_hold', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."quote_event_type" AS ENUM('created', 'edited', 'sent', 'accepted', 'converted', 'expired', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('in_progress', 'sent', 'accepted', 'converted', 'expired', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."period" AS ENUM('day', 'week', 'month', 'quarter', 'year', 'all');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('owner', 'finance', 'staff');--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "sessions_refresh_token" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"last_sequence" bigint NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"user_id" uuid,
	"text" text,
	"quote" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "messages_sequence" UNIQUE("store_id","conversation_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "unread_messages" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unread_messages_store_id_user_id_conversation_id_sequence_pk" PRIMARY KEY("store_id","user_id","conversation_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"tax_id" text,
	"payment_terms_days" integer,
	"sort_name" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text COLLATE "C",
	"phone" text,
	"normalized_phone" text,
	"company_id" uuid,
	"billing_address" text,
	"shipping_address" text,
	"tax_exempt" boolean DEFAULT false NOT NULL,
	"external_id" text,
	"is_guest" boolean DEFAULT false NOT NULL,
	"registered_at" timestamp (3) with time zone,
	"sort_name" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "customers_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "deletion_requests_user" UNIQUE("store_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "external_order_states" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"reported_status" "order_status",
	"reported_paid_amount" bigint NOT NULL,
	"itemized_paid_amount" bigint NOT NULL,
	"reported_refunded_amount" bigint NOT NULL,
	"itemized_refunded_amount" bigint NOT NULL,
	"payment_ids" uuid[] NOT NULL,
	CONSTRAINT "external_order_states_store_id_order_id_pk" PRIMARY KEY("store_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "external_versions" (
	"store_id" uuid NOT NULL,
	"record_type" "external_record_type" NOT NULL,
	"key_hash" text COLLATE "C" NOT NULL,
	"record_id" uuid,
	"updated_at" timestamp (3) with time zone,
	"content_hashes" text[] DEFAULT '{}' NOT NULL,
	"order_id" uuid,
	"amount" bigint,
	CONSTRAINT "external_versions_store_id_record_type_key_hash_pk" PRIMARY KEY("store_id","record_type","key_hash")
);
--> statement-breakpoint
CREATE TABLE "request_hashes" (
	"store_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"id" uuid NOT NULL,
	"payload_hash" text NOT NULL,
	CONSTRAINT "request_hashes_store_id_record_type_id_pk" PRIMARY KEY("store_id","record_type","id")
);
--> statement-breakpoint
CREATE TABLE "import_runs" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "import_runs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_hash" text NOT NULL,
	"entity_type" text NOT NULL,
	"file_name" text NOT NULL,
	"dry_run" boolean NOT NULL,
	"status" "import_status" NOT NULL,
	"report" json NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "import_runs_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "integration_kind" NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"status" "integration_status" DEFAULT 'ok' NOT NULL,
	"key_hash" text,
	"key_suffix" text,
	"public_key" text,
	"key_created_at" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone,
	"last_error_at" timestamp (3) with time zone,
	"last_error_code" text,
	"last_error_message" text,
	"last_error_request" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "integrations_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "integrations_key" UNIQUE("key_hash"),
	CONSTRAINT "integrations_kind" UNIQUE("store_id","kind")
);
--> statement-breakpoint
CREATE TABLE "inventory_levels" (
	"store_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"on_hand" bigint DEFAULT 0 NOT NULL,
	"reserved" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "inventory_levels_store_id_product_id_location_id_pk" PRIMARY KEY("store_id","product_id","location_id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"discount_amount" bigint NOT NULL,
	"shipping_amount" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"applied_total" bigint NOT NULL,
	"refunded_total" bigint NOT NULL,
	"written_off_total" bigint NOT NULL,
	"amount_due" bigint NOT NULL,
	"payment_failed" boolean NOT NULL,
	"is_storefront_order" boolean DEFAULT false NOT NULL,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "invoices_order" UNIQUE("store_id","order_id"),
	CONSTRAINT "invoices_not_negative" CHECK (least("invoices"."total", "invoices"."applied_total", "invoices"."refunded_total", "invoices"."written_off_total", "invoices"."amount_due") >= 0),
	CONSTRAINT "invoices_amount_due" CHECK ("invoices"."voided_at" is not null or "invoices"."amount_due" = "invoices"."total" - "invoices"."refunded_total" - "invoices"."written_off_total" - "invoices"."applied_total"),
	CONSTRAINT "invoices_void" CHECK ("invoices"."voided_at" is null or ("invoices"."amount_due" = 0 and "invoices"."applied_total" = 0))
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" "ledger_entry_type" NOT NULL,
	"amount" bigint NOT NULL,
	"payment_id" uuid,
	"invoice_id" uuid,
	"reversed_entry_id" uuid,
	"reason" text,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "ledger_entries_amount" CHECK ("ledger_entries"."amount" > 0),
	CONSTRAINT "ledger_entries_payment" CHECK (("ledger_entries"."payment_id" is null) = ("ledger_entries"."type" in ('order_refund', 'write_off', 'write_off_reversal'))),
	CONSTRAINT "ledger_entries_invoice" CHECK (("ledger_entries"."invoice_id" is null) = ("ledger_entries"."type" in ('payment_refund', 'payment_void'))),
	CONSTRAINT "ledger_entries_reversal" CHECK (("ledger_entries"."reversed_entry_id" is not null) = ("ledger_entries"."type" in ('allocation_reversal', 'write_off_reversal')))
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "locations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"address_text" text DEFAULT '' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "locations_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"customer_id" uuid,
	"message_id" uuid,
	"position" integer,
	"kind" "media_kind" NOT NULL,
	"name" text NOT NULL,
	"bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"last_batch_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "installations_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "installations_session" UNIQUE("store_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "notification_preferences_store_id_user_id_type_pk" PRIMARY KEY("store_id","user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"store_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"store_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"batch_number" integer,
	CONSTRAINT "pending_pushes_store_id_installation_id_notification_id_pk" PRIMARY KEY("store_id","installation_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" "order_event_type" NOT NULL,
	"status" "order_status",
	"text" text,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_events_store_id_order_id_sequence_pk" PRIMARY KEY("store_id","order_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid,
	"product_name" text NOT NULL,
	"sku" text NOT NULL,
	"quantity" integer NOT NULL,
	"unit_price" bigint NOT NULL,
	"line_total" bigint NOT NULL,
	"order_id" uuid NOT NULL,
	"stock_quantity" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_store_id_order_id_position_pk" PRIMARY KEY("store_id","order_id","position"),
	CONSTRAINT "order_lines_total" CHECK ("order_lines"."quantity" > 0 and "order_lines"."unit_price" >= 0 and "order_lines"."line_total" = "order_lines"."quantity" * "order_lines"."unit_price")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"number_digits" text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(number, '[^0-9]', '', 'g')) STORED NOT NULL,
	"customer_id" uuid NOT NULL,
	"billing_address" text,
	"shipping_address" text,
	"notes" text NOT NULL,
	"item_count" integer NOT NULL,
	"subtotal" bigint NOT NULL,
	"discount_amount" bigint NOT NULL,
	"shipping_amount" bigint NOT NULL,
	"tax_rate_ppm" integer NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" "order_status" NOT NULL,
	"source" "order_source" NOT NULL,
	"location_id" uuid,
	"quote_id" uuid,
	"external_id" text,
	CONSTRAINT "orders_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "orders_total" CHECK ("orders"."source" <> 'app' or ("orders"."discount_amount" between 0 and "orders"."subtotal" and "orders"."total" = "orders"."subtotal" - "orders"."discount_amount" + "orders"."shipping_amount" + "orders"."tax"))
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	"received_date" date NOT NULL,
	"applied_total" bigint NOT NULL,
	"refunded_total" bigint NOT NULL,
	"unapplied" bigint NOT NULL,
	"voided_at" timestamp (3) with time zone,
	"external_id" text,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "payments_not_negative" CHECK ("payments"."amount" > 0 and least("payments"."applied_total", "payments"."refunded_total", "payments"."unapplied") >= 0),
	CONSTRAINT "payments_unapplied" CHECK ("payments"."voided_at" is not null or "payments"."unapplied" = "payments"."amount" - "payments"."refunded_total" - "payments"."applied_total"),
	CONSTRAINT "payments_void" CHECK ("payments"."voided_at" is null or greatest("payments"."unapplied", "payments"."applied_total", "payments"."refunded_total") = 0)
);
--> statement-breakpoint
CREATE TABLE "portal_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_opened_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "products" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sku" text NOT NULL,
	"normalized_sku" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"is_low_stock" boolean DEFAULT false NOT NULL,
	"sort_name" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "products_sku" UNIQUE("store_id","normalized_sku"),
	CONSTRAINT "products_price" CHECK ("products"."price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "quote_events" (
	"store_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "quote_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" "quote_event_type" NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quote_events_store_id_quote_id_sequence_pk" PRIMARY KEY("store_id","quote_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "quote_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"product_name" text NOT NULL,
	"sku" text NOT NULL,
	"quantity" integer NOT NULL,
	"unit_price" bigint NOT NULL,
	"line_total" bigint NOT NULL,
	"quote_id" uuid NOT NULL,
	CONSTRAINT "quote_lines_store_id_quote_id_position_pk" PRIMARY KEY("store_id","quote_id","position"),
	CONSTRAINT "quote_lines_total" CHECK ("quote_lines"."quantity" > 0 and "quote_lines"."unit_price" >= 0 and "quote_lines"."line_total" = "quote_lines"."quantity" * "quote_lines"."unit_price")
);
--> statement-breakpoint
CREATE TABLE "quote_status_totals" (
	"store_id" uuid NOT NULL,
	"status" "quote_status" NOT NULL,
	"count" integer NOT NULL,
	"total" bigint NOT NULL,
	CONSTRAINT "quote_status_totals_store_id_status_pk" PRIMARY KEY("store_id","status")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"number_digits" text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(number, '[^0-9]', '', 'g')) STORED NOT NULL,
	"customer_id" uuid NOT NULL,
	"billing_address" text,
	"shipping_address" text,
	"notes" text NOT NULL,
	"item_count" integer NOT NULL,
	"subtotal" bigint NOT NULL,
	"discount_amount" bigint NOT NULL,
	"shipping_amount" bigint NOT NULL,
	"tax_rate_ppm" integer NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" "quote_status" NOT NULL,
	"expires_at" date NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"next_reminder_date" date,
	CONSTRAINT "quotes_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "quotes_total" CHECK ("quotes"."discount_amount" between 0 and "quotes"."subtotal" and "quotes"."total" = "quotes"."subtotal" - "quotes"."discount_amount" + "quotes"."shipping_amount" + "quotes"."tax")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "customer_counts" (
	"store_id" uuid NOT NULL,
	"period" "period" NOT NULL,
	"period_start" date NOT NULL,
	"customer_count" integer NOT NULL,
	"new_customer_count" integer NOT NULL,
	CONSTRAINT "customer_counts_store_id_period_period_start_pk" PRIMARY KEY("store_id","period","period_start")
);
--> statement-breakpoint
CREATE TABLE "customer_sales" (
	"store_id" uuid NOT NULL,
	"period" "period" NOT NULL,
	"period_start" date NOT NULL,
	"customer_id" uuid NOT NULL,
	"order_count" integer NOT NULL,
	"total_sales" bigint NOT NULL,
	"outstanding" bigint NOT NULL,
	CONSTRAINT "customer_sales_store_id_customer_id_period_period_start_pk" PRIMARY KEY("store_id","customer_id","period","period_start")
);
--> statement-breakpoint
CREATE TABLE "daily_registrations" (
	"store_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"customer_count" integer NOT NULL,
	CONSTRAINT "daily_registrations_store_id_local_date_pk" PRIMARY KEY("store_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"store_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"order_count" integer NOT NULL,
	"storefront_order_count" integer DEFAULT 0 NOT NULL,
	"unpaid_count" integer NOT NULL,
	"failed_payment_count" integer NOT NULL,
	"gross_sales" bigint NOT NULL,
	"discounts" bigint NOT NULL,
	"refunds" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"shipping" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"outstanding" bigint NOT NULL,
	"due_count" integer NOT NULL,
	"due_amount" bigint NOT NULL,
	"money_received" bigint NOT NULL,
	"unapplied" bigint NOT NULL,
	"unapplied_count" integer NOT NULL,
	"money_refunded" bigint NOT NULL,
	CONSTRAINT "daily_totals_store_id_local_date_pk" PRIMARY KEY("store_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "product_sales" (
	"store_id" uuid NOT NULL,
	"period" "period" NOT NULL,
	"period_start" date NOT NULL,
	"product_id" uuid NOT NULL,
	"units" bigint NOT NULL,
	"revenue" bigint NOT NULL,
	CONSTRAINT "product_sales_store_id_period_period_start_product_id_pk" PRIMARY KEY("store_id","period","period_start","product_id")
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"store_id" uuid NOT NULL,
	"prefix" text NOT NULL,
	"issued_count" integer NOT NULL,
	CONSTRAINT "document_counters_store_id_prefix_pk" PRIMARY KEY("store_id","prefix")
);
--> statement-breakpoint
CREATE TABLE "default_store" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"store_id" uuid,
	CONSTRAINT "default_store_singleton" CHECK ("default_store"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"address_text" text DEFAULT '' NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"currency_exponent" integer NOT NULL,
	"timezone" text NOT NULL,
	"tax_rate_ppm" integer NOT NULL,
	"payment_terms_days" integer DEFAULT 30 NOT NULL,
	"low_stock_threshold" integer DEFAULT 5 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stores_slug_unique" UNIQUE("slug"),
	CONSTRAINT "stores_tax_rate" CHECK ("stores"."tax_rate_ppm" between 0 and 1000000)
);
--> statement-breakpoint
CREATE TABLE "daily_traffic" (
	"store_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"visit_count" integer NOT NULL,
	"hourly_visit_counts" integer[] NOT NULL,
	CONSTRAINT "daily_traffic_store_id_local_date_pk" PRIMARY KEY("store_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "recent_visits" (
	"store_id" uuid NOT NULL,
	"visitor_hash" text NOT NULL,
	"visit_id" uuid NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recent_visits_store_id_visitor_hash_pk" PRIMARY KEY("store_id","visitor_hash")
);
--> statement-breakpoint
CREATE TABLE "visitor_salts" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"salt" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"is_anonymized" boolean DEFAULT false NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "users_email" UNIQUE("store_id","email"),
	CONSTRAINT "users_anonymized_inactive" CHECK (not ("users"."is_anonymized" and "users"."active"))
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_store_id_session_id_sessions_store_id_id_fk" FOREIGN KEY ("store_id","session_id") REFERENCES "public"."sessions"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_store_id_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_store_id_conversation_id_conversations_store_id_id_fk" FOREIGN KEY ("store_id","conversation_id") REFERENCES "public"."conversations"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_messages" ADD CONSTRAINT "unread_messages_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_messages" ADD CONSTRAINT "unread_messages_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_store_id_company_id_companies_store_id_id_fk" FOREIGN KEY ("store_id","company_id") REFERENCES "public"."companies"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_order_states" ADD CONSTRAINT "external_order_states_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_order_states" ADD CONSTRAINT "external_order_states_store_id_order_id_orders_store_id_id_fk" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_versions" ADD CONSTRAINT "external_versions_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_hashes" ADD CONSTRAINT "request_hashes_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_runs" ADD CONSTRAINT "import_runs_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_levels" ADD CONSTRAINT "inventory_levels_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_levels" ADD CONSTRAINT "inventory_levels_store_id_product_id_products_store_id_id_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_levels" ADD CONSTRAINT "inventory_levels_store_id_location_id_locations_store_id_id_fk" FOREIGN KEY ("store_id","location_id") REFERENCES "public"."locations"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_store_id_order_id_orders_store_id_id_fk" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_store_id_payment_id_payments_store_id_id_fk" FOREIGN KEY ("store_id","payment_id") REFERENCES "public"."payments"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_store_id_invoice_id_invoices_store_id_id_fk" FOREIGN KEY ("store_id","invoice_id") REFERENCES "public"."invoices"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_store_id_reversed_entry_id_ledger_entries_store_id_id_fk" FOREIGN KEY ("store_id","reversed_entry_id") REFERENCES "public"."ledger_entries"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_store_id_author_id_users_store_id_id_fk" FOREIGN KEY ("store_id","author_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_store_id_message_id_messages_store_id_id_fk" FOREIGN KEY ("store_id","message_id") REFERENCES "public"."messages"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_store_id_session_id_sessions_store_id_id_fk" FOREIGN KEY ("store_id","session_id") REFERENCES "public"."sessions"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_store_id_user_id_users_store_id_id_fk" FOREIGN KEY ("store_id","user_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_store_id_installation_id_installations_store_id_id_fk" FOREIGN KEY ("store_id","installation_id") REFERENCES "public"."installations"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_store_id_notification_id_notifications_store_id_id_fk" FOREIGN KEY ("store_id","notification_id") REFERENCES "public"."notifications"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_store_id_order_id_orders_store_id_id_fk" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_store_id_author_id_users_store_id_id_fk" FOREIGN KEY ("store_id","author_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_store_id_order_id_orders_store_id_id_fk" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_store_id_product_id_products_store_id_id_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_location_id_locations_store_id_id_fk" FOREIGN KEY ("store_id","location_id") REFERENCES "public"."locations"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_quote_id_quotes_store_id_id_fk" FOREIGN KEY ("store_id","quote_id") REFERENCES "public"."quotes"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_store_id_author_id_users_store_id_id_fk" FOREIGN KEY ("store_id","author_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_links" ADD CONSTRAINT "portal_links_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_links" ADD CONSTRAINT "portal_links_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_events" ADD CONSTRAINT "quote_events_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_events" ADD CONSTRAINT "quote_events_store_id_quote_id_quotes_store_id_id_fk" FOREIGN KEY ("store_id","quote_id") REFERENCES "public"."quotes"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_events" ADD CONSTRAINT "quote_events_store_id_author_id_users_store_id_id_fk" FOREIGN KEY ("store_id","author_id") REFERENCES "public"."users"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_lines" ADD CONSTRAINT "quote_lines_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_lines" ADD CONSTRAINT "quote_lines_store_id_quote_id_quotes_store_id_id_fk" FOREIGN KEY ("store_id","quote_id") REFERENCES "public"."quotes"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_lines" ADD CONSTRAINT "quote_lines_store_id_product_id_products_store_id_id_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_status_totals" ADD CONSTRAINT "quote_status_totals_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_store_id_customer_id_customers_store_id_id_fk" FOREIGN KEY ("store_id","customer_id") REFERENCES "public"."customers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_counts" ADD CONSTRAINT "customer_counts_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_sales" ADD CONSTRAINT "customer_sales_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_registrations" ADD CONSTRAINT "daily_registrations_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_sales" ADD CONSTRAINT "product_sales_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_counters" ADD CONSTRAINT "document_counters_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_store" ADD CONSTRAINT "default_store_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_traffic" ADD CONSTRAINT "daily_traffic_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_visits" ADD CONSTRAINT "recent_visits_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_salts" ADD CONSTRAINT "visitor_salts_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_by_session" ON "access_tokens" USING btree ("store_id","session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("store_id","user_id");--> statement-breakpoint
CREATE INDEX "conversations_by_last_message" ON "conversations" USING btree ("store_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "companies_by_name" ON "companies" USING btree ("store_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "companies_by_last_use" ON "companies" USING btree ("store_id","last_used_at","id");--> statement-breakpoint
CREATE INDEX "companies_by_trigram" ON "companies" USING gin (("store_id"::text),"search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE UNIQUE INDEX "customers_external_id" ON "customers" USING btree ("store_id","external_id") WHERE "customers"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "customers_by_email" ON "customers" USING btree ("store_id","email");--> statement-breakpoint
CREATE INDEX "customers_by_phone" ON "customers" USING btree ("store_id","normalized_phone") WHERE "customers"."normalized_phone" is not null;--> statement-breakpoint
CREATE INDEX "customers_by_company" ON "customers" USING btree ("store_id","company_id","sort_name","id") WHERE "customers"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("store_id","sort_name","id") WHERE not "customers"."is_guest";--> statement-breakpoint
CREATE INDEX "customers_by_last_use" ON "customers" USING btree ("store_id","last_used_at","id") WHERE not "customers"."is_guest";--> statement-breakpoint
CREATE INDEX "customers_by_trigram" ON "customers" USING gin (("store_id"::text),"search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "inventory_levels_by_location" ON "inventory_levels" USING btree ("store_id","location_id");--> statement-breakpoint
CREATE INDEX "invoices_by_number" ON "invoices" USING btree ("store_id","number");--> statement-breakpoint
CREATE INDEX "invoices_by_creation" ON "invoices" USING btree ("store_id","created_at","order_id");--> statement-breakpoint
CREATE INDEX "invoices_by_customer" ON "invoices" USING btree ("store_id","customer_id","created_at","order_id");--> statement-breakpoint
CREATE INDEX "invoices_unpaid" ON "invoices" USING btree ("store_id","created_at","order_id") WHERE "invoices"."amount_due" > 0;--> statement-breakpoint
CREATE INDEX "invoices_payment_failed" ON "invoices" USING btree ("store_id","created_at","order_id") WHERE "invoices"."amount_due" > 0 and "invoices"."payment_failed";--> statement-breakpoint
CREATE INDEX "invoices_open_by_due_date" ON "invoices" USING btree ("store_id","due_date","order_id") WHERE "invoices"."amount_due" > 0;--> statement-breakpoint
CREATE INDEX "invoices_open_by_customer" ON "invoices" USING btree ("store_id","customer_id","due_date","order_id","amount_due") WHERE "invoices"."amount_due" > 0;--> statement-breakpoint
CREATE INDEX "invoices_settled" ON "invoices" USING btree ("store_id","created_at","order_id") WHERE "invoices"."amount_due" = 0 and "invoices"."voided_at" is null;--> statement-breakpoint
CREATE INDEX "ledger_entries_by_payment" ON "ledger_entries" USING btree ("store_id","payment_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_by_invoice" ON "ledger_entries" USING btree ("store_id","invoice_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_reversals" ON "ledger_entries" USING btree ("store_id","reversed_entry_id") WHERE "ledger_entries"."reversed_entry_id" is not null;--> statement-breakpoint
CREATE INDEX "media_by_message" ON "media" USING btree ("store_id","message_id");--> statement-breakpoint
CREATE INDEX "media_by_customer" ON "media" USING btree ("store_id","customer_id");--> statement-breakpoint
CREATE INDEX "media_unsent" ON "media" USING btree ("created_at") WHERE "media"."message_id" is null;--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("store_id","user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("store_id","user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "pending_pushes_by_notification" ON "pending_pushes" USING btree ("store_id","notification_id");--> statement-breakpoint
CREATE INDEX "order_lines_by_product" ON "order_lines" USING btree ("store_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_quote" ON "orders" USING btree ("store_id","quote_id") WHERE "orders"."quote_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_external_id" ON "orders" USING btree ("store_id","external_id") WHERE "orders"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_creation" ON "orders" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("store_id","customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_number" ON "orders" USING btree ("store_id","number_digits");--> statement-breakpoint
CREATE INDEX "orders_on_hold" ON "orders" USING btree ("store_id","created_at","id") WHERE "orders"."status" = 'on_hold';--> statement-breakpoint
CREATE INDEX "orders_open_by_location" ON "orders" USING btree ("store_id","location_id") WHERE "orders"."status" in ('pending', 'processing', 'on_hold');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_external_id" ON "payments" USING btree ("store_id","external_id") WHERE "payments"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_receipt" ON "payments" USING btree ("store_id","received_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_customer" ON "payments" USING btree ("store_id","customer_id","received_at","id");--> statement-breakpoint
CREATE INDEX "payments_unapplied_by_receipt" ON "payments" USING btree ("store_id","received_at","id") WHERE "payments"."unapplied" > 0;--> statement-breakpoint
CREATE INDEX "payments_unapplied_by_customer" ON "payments" USING btree ("store_id","customer_id") WHERE "payments"."unapplied" > 0;--> statement-breakpoint
CREATE INDEX "portal_links_by_customer" ON "portal_links" USING btree ("store_id","customer_id");--> statement-breakpoint
CREATE INDEX "products_low_stock" ON "products" USING btree ("store_id","sort_name","id") WHERE "products"."is_low_stock" and "products"."active";--> statement-breakpoint
CREATE INDEX "products_inactive" ON "products" USING btree ("store_id","sort_name","id") WHERE not "products"."active";--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("store_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_by_last_use" ON "products" USING btree ("store_id","last_used_at","id");--> statement-breakpoint
CREATE INDEX "products_by_trigram" ON "products" USING gin (("store_id"::text),"search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "quote_lines_by_product" ON "quote_lines" USING btree ("store_id","product_id");--> statement-breakpoint
CREATE INDEX "quotes_by_creation" ON "quotes" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_by_status" ON "quotes" USING btree ("store_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_open_by_expiry" ON "quotes" USING btree ("store_id","expires_at","id") WHERE "quotes"."status" in ('in_progress', 'sent', 'accepted');--> statement-breakpoint
CREATE INDEX "quotes_by_customer" ON "quotes" USING btree ("store_id","customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_by_number" ON "quotes" USING btree ("store_id","number_digits");--> statement-breakpoint
CREATE INDEX "customer_sales_by_total" ON "customer_sales" USING btree ("store_id","period","period_start","total_sales","customer_id");--> statement-breakpoint
CREATE INDEX "customer_sales_by_outstanding" ON "customer_sales" USING btree ("store_id","outstanding","customer_id") WHERE "customer_sales"."period" = 'all' and "customer_sales"."outstanding" > 0;--> statement-breakpoint
CREATE INDEX "product_sales_by_revenue" ON "product_sales" USING btree ("store_id","period","period_start","revenue","product_id");--> statement-breakpoint
CREATE INDEX "product_sales_by_units" ON "product_sales" USING btree ("store_id","period","period_start","units","product_id");--> statement-breakpoint
CREATE INDEX "recent_visits_by_last_event" ON "recent_visits" USING btree ("store_id","last_seen_at");
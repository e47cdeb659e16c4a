CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`scheduled_at` text NOT NULL,
	`practice_name` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `appointments_by_time` ON `appointments` (`scheduled_at`);--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`date` text NOT NULL,
	`mood` integer NOT NULL,
	`energy` integer NOT NULL,
	`symptoms` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `check_ins_by_date` ON `check_ins` (`date`);--> statement-breakpoint
CREATE TABLE `injection_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`medication_id` text NOT NULL,
	`injected_at` text NOT NULL,
	`dose` text NOT NULL,
	`site` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `injection_logs_by_time` ON `injection_logs` (`injected_at`,`id`);--> statement-breakpoint
CREATE INDEX `injection_logs_by_medication` ON `injection_logs` (`medication_id`,`injected_at`);--> statement-breakpoint
CREATE INDEX `injection_logs_by_site` ON `injection_logs` (`site`,`injected_at`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`default_dose` text NOT NULL,
	`interval_days` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `obsolete_photo_files` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`row_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`payload` text,
	`is_moved_to_device` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_by_row` ON `pending_changes` (`entity`,`row_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`taken_at` text NOT NULL,
	`caption` text,
	`storage_mode` text DEFAULT 'device' NOT NULL,
	`local_uri` text,
	`remote_key` text,
	`upload_state` text DEFAULT 'none' NOT NULL,
	`upload_error_code` text,
	`is_added_on_this_device` integer DEFAULT false NOT NULL,
	`is_moving_to_device` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_time` ON `photos` (`taken_at`,`id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`display_name` text NOT NULL,
	`weight_unit` text NOT NULL,
	`start_weight_kg` real,
	`reminder_enabled` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`disclaimer_accepted_at` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`answer` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `questions_by_status` ON `questions` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`epoch` text,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`deleted_at` text NOT NULL,
	`is_moved_to_device` integer NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`measured_at` text NOT NULL,
	`weight_kg` real NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `weight_entries_by_time` ON `weight_entries` (`measured_at`,`id`,`weight_kg`);
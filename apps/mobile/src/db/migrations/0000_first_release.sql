CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`budget_item_id` text NOT NULL,
	`code` text NOT NULL,
	`chapter` text NOT NULL,
	`description` text NOT NULL,
	`mode` text NOT NULL,
	`unit` text,
	`quantity` real NOT NULL,
	`amount` integer NOT NULL,
	`value_before` real DEFAULT 0 NOT NULL,
	`value` real DEFAULT 0 NOT NULL,
	`typed_text` text,
	`note` text DEFAULT '' NOT NULL,
	`progress_after` real DEFAULT 0 NOT NULL,
	`executed_amount` integer DEFAULT 0 NOT NULL,
	`approved_value` real,
	`superseded` integer DEFAULT false NOT NULL,
	`recorded_at` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE UNIQUE INDEX `one_entry_an_item` ON `entries` (`session_id`,`budget_item_id`);
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`local_path` text,
	`byte_size` integer DEFAULT 0 NOT NULL,
	`remote_path` text,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`source` text NOT NULL,
	`taken_at` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `photos_by_entry` ON `photos` (`entry_id`);
CREATE INDEX `photos_by_file` ON `photos` (`local_path`);
CREATE TABLE `server_copies` (
	`session_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`session` text NOT NULL
);

CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`property_id` text,
	`property_code` text,
	`status` text NOT NULL,
	`started_at` text NOT NULL,
	`start_lat` real NOT NULL,
	`start_lng` real NOT NULL,
	`start_accuracy_m` real,
	`distance_m` real NOT NULL,
	`finished_at` text,
	`duplicated_from` text,
	`problem` text,
	`may_be_on_server` integer DEFAULT false NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`sent_at` text,
	`reviewed_at` text,
	`reviewer_name` text,
	`review_note` text,
	`reversed` integer DEFAULT false NOT NULL,
	`lowered` integer DEFAULT false NOT NULL,
	`sent_amount` integer,
	`executed_amount` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE INDEX `sessions_by_project` ON `sessions` (`project_id`,`status`);
CREATE INDEX `sessions_by_status` ON `sessions` (`status`);
CREATE UNIQUE INDEX `one_draft_a_property` ON `sessions` (`project_id`,`property_id`) WHERE status = 'draft';
CREATE UNIQUE INDEX `one_general_draft` ON `sessions` (`project_id`) WHERE status = 'draft' and property_id is null;
CREATE TABLE `approved_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`session_id` text NOT NULL,
	`item_id` text NOT NULL,
	`property_id` text,
	`taken_at` text NOT NULL,
	`approved_at` text NOT NULL,
	`progress_after` real NOT NULL,
	`note` text NOT NULL,
	`local_path` text,
	`byte_size` integer DEFAULT 0 NOT NULL
);

CREATE INDEX `approved_photos_by_date` ON `approved_photos` (`project_id`,`approved_at`);
CREATE INDEX `approved_photos_by_item` ON `approved_photos` (`project_id`,`item_id`);
CREATE TABLE `approved_values` (
	`project_id` text NOT NULL,
	`property_key` text NOT NULL,
	`line_id` text NOT NULL,
	`value` real NOT NULL,
	`executed_amount` integer NOT NULL,
	PRIMARY KEY(`project_id`, `property_key`, `line_id`)
);

CREATE TABLE `budget_lines` (
	`project_id` text NOT NULL,
	`id` text NOT NULL,
	`model_id` text,
	`property_id` text,
	`position` integer NOT NULL,
	`code` text NOT NULL,
	`chapter` text NOT NULL,
	`description` text NOT NULL,
	`mode` text NOT NULL,
	`unit` text,
	`quantity` real NOT NULL,
	`unit_price` real NOT NULL,
	`amount` integer NOT NULL,
	`search_text` text NOT NULL,
	PRIMARY KEY(`project_id`, `id`)
);

CREATE INDEX `lines_by_owner` ON `budget_lines` (`project_id`,`model_id`,`property_id`,`position`);
CREATE TABLE `chapter_totals` (
	`project_id` text NOT NULL,
	`chapter` text NOT NULL,
	`position` integer NOT NULL,
	`item_count` integer NOT NULL,
	`total_budget` integer NOT NULL,
	`executed_amount` integer NOT NULL,
	PRIMARY KEY(`project_id`, `chapter`)
);

CREATE TABLE `house_models` (
	`project_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`project_id`, `id`)
);

CREATE TABLE `pending_values` (
	`session_id` text NOT NULL,
	`item_id` text NOT NULL,
	`project_id` text NOT NULL,
	`property_key` text NOT NULL,
	`value` real NOT NULL,
	PRIMARY KEY(`session_id`, `item_id`)
);

CREATE INDEX `pending_by_property` ON `pending_values` (`project_id`,`property_key`);
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`type` text NOT NULL,
	`address` text NOT NULL,
	`currency` text NOT NULL,
	`site_lat` real NOT NULL,
	`site_lng` real NOT NULL,
	`geofence_radius_m` real NOT NULL,
	`site_shape` text,
	`time_zone` text NOT NULL,
	`role` text NOT NULL,
	`can_review` integer NOT NULL,
	`is_admin` integer NOT NULL,
	`audience` text NOT NULL,
	`property_ids` text,
	`archived` integer NOT NULL,
	`total_budget` integer NOT NULL,
	`executed_amount` integer NOT NULL,
	`progress` real NOT NULL,
	`item_count` integer NOT NULL,
	`property_count` integer NOT NULL,
	`last_progress_at` text,
	`updated_at` text NOT NULL,
	`availability` text NOT NULL,
	`downloaded_at` text NOT NULL,
	`refreshed_at` text NOT NULL,
	`cursor` text,
	`etag` text
);

CREATE TABLE `properties` (
	`project_id` text NOT NULL,
	`id` text NOT NULL,
	`code` text NOT NULL,
	`description` text NOT NULL,
	`block` text NOT NULL,
	`model_id` text,
	`total_budget` integer NOT NULL,
	`executed_amount` integer NOT NULL,
	`last_progress_at` text,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	PRIMARY KEY(`project_id`, `id`)
);

CREATE INDEX `properties_in_order` ON `properties` (`project_id`,`sort_key`);
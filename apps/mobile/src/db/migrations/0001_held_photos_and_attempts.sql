CREATE TABLE `held_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`item_id` text NOT NULL,
	`description` text NOT NULL,
	`local_path` text NOT NULL,
	`byte_size` integer NOT NULL,
	`source` text NOT NULL,
	`taken_at` text NOT NULL,
	`clock_ms` real NOT NULL,
	`uptime_ms` real NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);

ALTER TABLE `sessions` ADD `attempts` integer DEFAULT 0 NOT NULL;
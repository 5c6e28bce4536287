CREATE TABLE `creatures` (
	`species_id` text PRIMARY KEY NOT NULL,
	`arrived_on` text NOT NULL,
	`first_meal_id` integer NOT NULL,
	`xp` real DEFAULT 0 NOT NULL,
	`reported_xp` real DEFAULT 0 NOT NULL,
	`diet` text DEFAULT '{}' NOT NULL,
	`fire_seat` integer,
	`greeted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `creatures_fireSeat_unique` ON `creatures` (`fire_seat`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`game_title` text NOT NULL,
	`day` text NOT NULL,
	`full_minutes` real NOT NULL,
	`half_minutes` real NOT NULL,
	`flavours` text NOT NULL,
	`favoured` text NOT NULL,
	`ripe_at` integer NOT NULL,
	`digested` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meals_undigested` ON `meals` (`ripe_at`) WHERE digested = 0;--> statement-breakpoint
CREATE TABLE `game_genres` (
	`game_id` text NOT NULL,
	`genre` text NOT NULL,
	PRIMARY KEY(`game_id`, `genre`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `games_by_genre` ON `game_genres` (`genre`,`game_id`);--> statement-breakpoint
CREATE TABLE `game_tags` (
	`game_id` text NOT NULL,
	`tag` text NOT NULL,
	PRIMARY KEY(`game_id`, `tag`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_key` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`platform` text,
	`rating` integer,
	`stop_note` text,
	`cover_path` text,
	`cover_source` text,
	`year` integer,
	`maker` text,
	`catalogue_id` text,
	`android_package` text,
	`usual_mode` text NOT NULL,
	`scoring` text NOT NULL,
	`prior_minutes` integer DEFAULT 0 NOT NULL,
	`finished_on` text,
	`import_id` text,
	`created_at` integer NOT NULL,
	`edited_at` integer
);
--> statement-breakpoint
CREATE INDEX `games_by_name` ON `games` (`search_key`);--> statement-breakpoint
CREATE TABLE `credits` (
	`id` integer PRIMARY KEY NOT NULL,
	`purse` text NOT NULL,
	`session_id` text NOT NULL,
	`day` text NOT NULL,
	`minutes` real NOT NULL,
	`counted` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credits_by_day` ON `credits` (`purse`,`day`);--> statement-breakpoint
CREATE INDEX `credits_by_session` ON `credits` (`session_id`,`purse`);--> statement-breakpoint
CREATE TABLE `gold` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`key` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`day` text NOT NULL,
	`subject` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `gold_key_unique` ON `gold` (`key`);--> statement-breakpoint
CREATE INDEX `gold_by_reason` ON `gold` (`reason`,`day`,`amount`);--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outside_ids` (
	`subject` text NOT NULL,
	`source` text NOT NULL,
	`outside_id` text NOT NULL,
	`local_id` text NOT NULL,
	`import_id` text,
	PRIMARY KEY(`subject`, `source`, `outside_id`)
);
--> statement-breakpoint
CREATE INDEX `outside_ids_by_record` ON `outside_ids` (`local_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`path` text PRIMARY KEY NOT NULL,
	`thumb_path` text NOT NULL,
	`game_id` text NOT NULL,
	`session_id` text,
	`day` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` integer,
	`origin` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_day` ON `photos` (`day`);--> statement-breakpoint
CREATE INDEX `photos_by_game` ON `photos` (`game_id`,`day`);--> statement-breakpoint
CREATE INDEX `photos_by_session` ON `photos` (`session_id`);--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_key` text NOT NULL,
	`colour` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`import_id` text,
	`created_at` integer NOT NULL,
	`edited_at` integer
);
--> statement-breakpoint
CREATE TABLE `moments` (
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`label` text,
	PRIMARY KEY(`session_id`, `position`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `seats` (
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`player_id` text,
	`guest_name` text,
	`team` integer,
	`role` text,
	`score` real,
	`winner` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`session_id`, `position`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`player_id`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `seats_by_player` ON `seats` (`player_id`,`session_id`,`winner`,`team`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`game_id` text NOT NULL,
	`day` text NOT NULL,
	`started_at` integer,
	`utc_offset` integer NOT NULL,
	`ended_at` integer,
	`end_utc_offset` integer NOT NULL,
	`active_ms` integer,
	`pauses` text DEFAULT '[]' NOT NULL,
	`mode` text NOT NULL,
	`scoring` text NOT NULL,
	`outcome` text NOT NULL,
	`played` integer DEFAULT true NOT NULL,
	`left_out` integer DEFAULT false NOT NULL,
	`source` text NOT NULL,
	`mood` integer,
	`location` text,
	`note` text,
	`search_key` text DEFAULT '' NOT NULL,
	`variant` text,
	`expansions` text,
	`score_sheet` text,
	`import_id` text,
	`created_at` integer NOT NULL,
	`edited_at` integer,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day`,`started_at`,`left_out`,`active_ms`,`game_id`,`mode`,`outcome`,`played`,`mood`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_game` ON `sessions` (`game_id`,`day`,`started_at`,`left_out`,`active_ms`);--> statement-breakpoint
CREATE TABLE `timer` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`game_id` text NOT NULL,
	`utc_offset` integer NOT NULL,
	`runs` text NOT NULL,
	`finished_at` integer,
	`break_prompt_at` integer,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `cosmetics` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`owned_on` text NOT NULL,
	`place` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cosmetics_place_unique` ON `cosmetics` (`place`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tallies` (
	`name` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rolls` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sides` integer NOT NULL,
	`values` text NOT NULL,
	`modifier` integer NOT NULL,
	`rolled_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stretches` (
	`android_package` text NOT NULL,
	`started_at` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`state` text NOT NULL,
	PRIMARY KEY(`android_package`, `started_at`)
);
--> statement-breakpoint
CREATE TABLE `trophies` (
	`id` text PRIMARY KEY NOT NULL,
	`earned_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quests` (
	`monday` text NOT NULL,
	`slot` text NOT NULL,
	`template_id` text NOT NULL,
	`progress` integer DEFAULT 0 NOT NULL,
	`done_on` text,
	`claimed` integer DEFAULT false NOT NULL,
	`swapped` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`monday`, `slot`)
);
--> statement-breakpoint
CREATE TABLE `season_days` (
	`reason` text NOT NULL,
	`day` text NOT NULL,
	PRIMARY KEY(`reason`, `day`)
);
--> statement-breakpoint
CREATE TABLE `seasons` (
	`first_day` text PRIMARY KEY NOT NULL,
	`xp` integer NOT NULL,
	`claimed_levels` integer DEFAULT 0 NOT NULL
);

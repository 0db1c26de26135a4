CREATE TABLE `backup_status` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_backup_at` text,
	`has_changes` integer NOT NULL,
	CONSTRAINT "single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `snapshot_drafts` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`snapshot_id` integer NOT NULL,
	`note_id` text,
	`draft` text NOT NULL,
	FOREIGN KEY (`snapshot_id`) REFERENCES `snapshots`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `snapshot_notes` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`snapshot_id` integer NOT NULL,
	`note_id` text NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`snapshot_id`) REFERENCES `snapshots`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `snapshot_notes_by_snapshot` ON `snapshot_notes` (`snapshot_id`);--> statement-breakpoint
CREATE INDEX `snapshot_notes_by_note` ON `snapshot_notes` (`note_id`);--> statement-breakpoint
CREATE TABLE `snapshots` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`created_at` text NOT NULL,
	`reason` text NOT NULL,
	`last_backup_at` text,
	`has_changes` integer NOT NULL,
	`data` text NOT NULL,
	CONSTRAINT "reason_is_known" CHECK(reason IN ('restore', 'undo')),
	CONSTRAINT "data_is_json" CHECK(data IS NULL OR json_valid(data))
);
--> statement-breakpoint
CREATE TABLE `children` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`plan_id` text NOT NULL,
	`name` text NOT NULL,
	`birth_date` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_length" CHECK(length(name) BETWEEN 1 AND 40),
	CONSTRAINT "birth_date_is_date" CHECK(birth_date IS date(birth_date, '+0 days') AND birth_date BETWEEN '1990-01-01' AND '2099-12-31')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `children_id_unique` ON `children` (`id`);--> statement-breakpoint
CREATE INDEX `children_by_plan` ON `children` (`plan_id`);--> statement-breakpoint
CREATE TABLE `parents` (
	`id` text PRIMARY KEY NOT NULL,
	`slot` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	CONSTRAINT "slot_is_known" CHECK(slot IN ('A', 'B')),
	CONSTRAINT "name_length" CHECK(length(name) BETWEEN 1 AND 40)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parents_slot_unique` ON `parents` (`slot`);--> statement-breakpoint
CREATE UNIQUE INDEX `parents_color_unique` ON `parents` (`color`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`selected_child_id` text,
	`language` text,
	`first_weekday` integer,
	`color_scheme` text,
	`is_holiday_hint_dismissed` integer NOT NULL,
	FOREIGN KEY (`selected_child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "single_row" CHECK(id = 1),
	CONSTRAINT "language_is_known" CHECK(language IN ('en', 'nb')),
	CONSTRAINT "first_weekday_range" CHECK(first_weekday BETWEEN 1 AND 7),
	CONSTRAINT "color_scheme_is_known" CHECK(color_scheme IN ('light', 'dark'))
);
--> statement-breakpoint
CREATE TABLE `holiday_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`holiday_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`year` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`first_parent` text NOT NULL,
	`split_date` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`holiday_id`) REFERENCES `holidays`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "start_date_is_date" CHECK(start_date IS date(start_date, '+0 days') AND start_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "end_date_is_date" CHECK(end_date IS date(end_date, '+0 days') AND end_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "stay_range" CHECK(julianday(end_date) - julianday(start_date) BETWEEN 0 AND 365),
	CONSTRAINT "first_parent_is_known" CHECK(first_parent IN ('A', 'B')),
	CONSTRAINT "split_date_is_date" CHECK(split_date IS date(split_date, '+0 days') AND split_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "split_inside_period" CHECK(split_date > start_date AND split_date <= end_date)
);
--> statement-breakpoint
CREATE INDEX `holiday_periods_by_holiday` ON `holiday_periods` (`holiday_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `holiday_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`holiday_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`first_year` integer,
	`last_year` integer,
	`date_rule` text NOT NULL,
	`assignment` text NOT NULL,
	`split` text,
	`visit_times` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`holiday_id`) REFERENCES `holidays`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "year_order" CHECK(first_year <= last_year),
	CONSTRAINT "date_rule_is_json" CHECK(date_rule IS NULL OR json_valid(date_rule)),
	CONSTRAINT "assignment_is_known" CHECK(assignment IN ('A', 'B', 'alternate_even_A', 'alternate_even_B', 'previous_night')),
	CONSTRAINT "split_is_json" CHECK(split IS NULL OR json_valid(split)),
	CONSTRAINT "visit_times_is_json" CHECK(visit_times IS NULL OR json_valid(visit_times)),
	CONSTRAINT "visit_has_no_split" CHECK(split IS NULL OR visit_times IS NULL)
);
--> statement-breakpoint
CREATE INDEX `holiday_rules_by_holiday` ON `holiday_rules` (`holiday_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`kind` text NOT NULL,
	`name` text,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "kind_is_known" CHECK(kind IN ('winter', 'autumn', 'easter', 'summer', 'christmas', 'custom')),
	CONSTRAINT "name_length" CHECK(length(name) BETWEEN 1 AND 40),
	CONSTRAINT "only_custom_has_name" CHECK((kind = 'custom') = (name IS NOT NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `holidays_by_sort_index` ON `holidays` (`plan_id`,`sort_index`);--> statement-breakpoint
CREATE UNIQUE INDEX `holidays_built_in_kind` ON `holidays` (`plan_id`,`kind`) WHERE kind <> 'custom';--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rotations` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`valid_from` text,
	`handover_time` text,
	`cycle` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "valid_from_is_date" CHECK(valid_from IS date(valid_from, '+0 days') AND valid_from BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "cycle_is_json" CHECK(cycle IS NULL OR json_valid(cycle))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rotations_by_valid_from` ON `rotations` (`plan_id`,`valid_from`);--> statement-breakpoint
CREATE UNIQUE INDEX `rotations_first_version` ON `rotations` (`plan_id`) WHERE valid_from IS NULL;--> statement-breakpoint
CREATE TABLE `visit_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`parent` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`interval_weeks` integer NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "parent_is_known" CHECK(parent IN ('A', 'B')),
	CONSTRAINT "start_date_is_date" CHECK(start_date IS date(start_date, '+0 days') AND start_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "end_date_is_date" CHECK(end_date IS date(end_date, '+0 days') AND end_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "date_order" CHECK(start_date <= end_date),
	CONSTRAINT "interval_weeks_is_known" CHECK(interval_weeks IN (1, 2)),
	CONSTRAINT "time_order" CHECK(start_time < end_time)
);
--> statement-breakpoint
CREATE INDEX `visit_rules_by_plan` ON `visit_rules` (`plan_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `deviations` (
	`id` text PRIMARY KEY NOT NULL,
	`child_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`actual_parent` text NOT NULL,
	`reason` text,
	`comment` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "start_date_is_date" CHECK(start_date IS date(start_date, '+0 days') AND start_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "end_date_is_date" CHECK(end_date IS date(end_date, '+0 days') AND end_date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "stay_range" CHECK(julianday(end_date) - julianday(start_date) BETWEEN 0 AND 365),
	CONSTRAINT "actual_parent_is_known" CHECK(actual_parent IN ('A', 'B')),
	CONSTRAINT "reason_is_known" CHECK(reason IN ('agreed', 'swap', 'missed')),
	CONSTRAINT "comment_length" CHECK(length(comment) BETWEEN 0 AND 500)
);
--> statement-breakpoint
CREATE INDEX `deviations_by_start_date` ON `deviations` (`child_id`,`start_date`,`end_date`);--> statement-breakpoint
CREATE TABLE `note_drafts` (
	`note_id` text,
	`child_id` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `note_drafts_note_id_unique` ON `note_drafts` (`note_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `note_drafts_new_note` ON `note_drafts` ((note_id IS NULL)) WHERE note_id IS NULL;--> statement-breakpoint
CREATE TABLE `notes` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`child_id` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_is_date" CHECK(date IS date(date, '+0 days') AND date BETWEEN '1990-01-01' AND '2099-12-31'),
	CONSTRAINT "title_length" CHECK(length(title) BETWEEN 0 AND 80),
	CONSTRAINT "body_length" CHECK(length(body) BETWEEN 0 AND 5000),
	CONSTRAINT "has_text" CHECK(title <> '' OR body <> '')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notes_id_unique` ON `notes` (`id`);--> statement-breakpoint
CREATE INDEX `notes_by_date` ON `notes` (`child_id`,`date`);
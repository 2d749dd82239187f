CREATE TABLE `checkpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`customWorkoutId` text,
	`startedAt` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`activeSec` integer NOT NULL,
	`exerciseCount` integer NOT NULL,
	`seed` integer NOT NULL,
	`localDate` text NOT NULL,
	`patternCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `custom_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`workoutId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`position` integer NOT NULL,
	`workSec` integer NOT NULL,
	`restSec` integer NOT NULL,
	FOREIGN KEY (`workoutId`) REFERENCES `custom_workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `custom_steps_by_workout` ON `custom_steps` (`workoutId`,`position`);--> statement-breakpoint
CREATE TABLE `custom_workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`rounds` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `excluded_exercises` (
	`exerciseId` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favourites` (
	`exerciseId` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `leaderboard_cache` (
	`period` text PRIMARY KEY NOT NULL,
	`response` text NOT NULL,
	`fetchedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`firstName` text,
	`level` text NOT NULL,
	`durationMinutes` integer NOT NULL,
	`preferences` text NOT NULL,
	`defaultWorkSec` integer,
	`defaultRestSec` integer,
	`voiceLanguage` text NOT NULL,
	`voiceSource` text NOT NULL,
	`voiceVolume` real NOT NULL,
	`duckingOn` integer NOT NULL,
	`shoutoutsOn` integer NOT NULL,
	`reminderTime` text,
	`isPro` integer NOT NULL,
	`remoteUserId` text,
	`displayName` text,
	`countryCode` text
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`customWorkoutId` text,
	`startedAt` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`activeSec` integer NOT NULL,
	`exerciseCount` integer NOT NULL,
	`seed` integer NOT NULL,
	`localDate` text NOT NULL,
	`countsForStreak` integer NOT NULL,
	`syncState` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`localDate`,`countsForStreak`);--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`startedAt`);--> statement-breakpoint
CREATE INDEX `sessions_by_sync_state` ON `sessions` (`syncState`,`endedAt`);--> statement-breakpoint
CREATE TABLE `streaks` (
	`current` integer NOT NULL,
	`best` integer NOT NULL,
	`lastActiveDate` text
);
--> statement-breakpoint
CREATE TABLE `unlocked_achievements` (
	`achievementId` text PRIMARY KEY NOT NULL,
	`unlockedAt` integer NOT NULL
);

CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`place` text,
	`startsAt` integer NOT NULL,
	`reminderOffsetMin` integer,
	`status` text NOT NULL,
	`notes` text,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	`isPendingSync` integer DEFAULT false NOT NULL,
	`isOnServer` integer DEFAULT false NOT NULL,
	`rejectionCount` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `appointments_startsAt` ON `appointments` (`startsAt`);--> statement-breakpoint
CREATE INDEX `appointments_pendingSync` ON `appointments` (`id`) WHERE isPendingSync = 1;--> statement-breakpoint
CREATE TABLE `doseEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`scheduledAt` integer NOT NULL,
	`status` text NOT NULL,
	`actedAt` integer,
	`snoozedUntil` integer,
	`recordedAt` integer DEFAULT 0 NOT NULL,
	`isAsNeeded` integer DEFAULT false NOT NULL,
	`medicationName` text NOT NULL,
	`strength` text,
	`doseAmount` real NOT NULL,
	`doseUnit` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	`isPendingSync` integer DEFAULT false NOT NULL,
	`isOnServer` integer DEFAULT false NOT NULL,
	`rejectionCount` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `doseEvents_scheduledAt` ON `doseEvents` (`scheduledAt`);--> statement-breakpoint
CREATE INDEX `doseEvents_medicationId_scheduledAt` ON `doseEvents` (`medicationId`,`scheduledAt`);--> statement-breakpoint
CREATE INDEX `doseEvents_medicationId_actedAt` ON `doseEvents` (`medicationId`,`actedAt`);--> statement-breakpoint
CREATE INDEX `doseEvents_pendingSync` ON `doseEvents` (`id`) WHERE isPendingSync = 1;--> statement-breakpoint
CREATE TABLE `localValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`systolic` integer,
	`diastolic` integer,
	`pulse` integer,
	`glucoseMgDl` integer,
	`context` text,
	`measuredAt` integer NOT NULL,
	`source` text NOT NULL,
	`class` text NOT NULL,
	`notes` text,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	`isPendingSync` integer DEFAULT false NOT NULL,
	`isOnServer` integer DEFAULT false NOT NULL,
	`rejectionCount` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurements_kind_measuredAt` ON `measurements` (`kind`,`measuredAt`,`id`);--> statement-breakpoint
CREATE INDEX `measurements_pendingSync` ON `measurements` (`id`) WHERE isPendingSync = 1;--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`ingredient` text,
	`strength` text,
	`doseAmount` real NOT NULL,
	`doseUnit` text NOT NULL,
	`times` text NOT NULL,
	`weekdays` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`status` text NOT NULL,
	`notes` text,
	`scheduleEffectiveAt` integer NOT NULL,
	`scheduleStart` text,
	`scheduleUpdatedAt` integer NOT NULL,
	`isAsNeeded` integer DEFAULT false NOT NULL,
	`intervalDays` integer,
	`amountByTime` text,
	`firstDoseAt` integer,
	`totalDoseCount` integer,
	`courseStart` text,
	`courseEnd` text,
	`stockAmount` real,
	`stockCountedAt` integer,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	`isPendingSync` integer DEFAULT false NOT NULL,
	`isOnServer` integer DEFAULT false NOT NULL,
	`rejectionCount` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medications_pendingSync` ON `medications` (`id`) WHERE isPendingSync = 1;--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`authSubject` text NOT NULL,
	`displayName` text NOT NULL,
	`birthYear` integer,
	`allergies` text,
	`timeZone` text NOT NULL,
	`createdAt` integer NOT NULL,
	`disclaimerAcceptedAt` integer NOT NULL,
	`storageConsentVersion` text NOT NULL,
	`storageConsentAcceptedAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`revision` integer DEFAULT 0 NOT NULL,
	`isPendingSync` integer DEFAULT false NOT NULL,
	`isOnServer` integer DEFAULT false NOT NULL,
	`rejectionCount` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);

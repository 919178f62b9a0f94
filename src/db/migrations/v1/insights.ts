export const INSIGHTS_SCHEMA = [
  // Every query names a date range, so the primary key keeps its cost independent of the history.
  `CREATE TABLE usageDays (
    date TEXT NOT NULL,
    packageName TEXT NOT NULL,
    foregroundMs INTEGER NOT NULL DEFAULT 0,
    mobileBytes INTEGER NOT NULL DEFAULT 0,
    wifiBytes INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (date, packageName)
  ) WITHOUT ROWID`,
  `CREATE TABLE deviceDays (
    date TEXT PRIMARY KEY,
    foregroundMs INTEGER NOT NULL DEFAULT 0,
    lateNightMs INTEGER NOT NULL DEFAULT 0,
    unlockCount INTEGER NOT NULL DEFAULT 0,
    mobileBytes INTEGER NOT NULL DEFAULT 0,
    wifiBytes INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  'CREATE TABLE usageLabels (packageName TEXT PRIMARY KEY, label TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE usageGoals (
    packageName TEXT PRIMARY KEY,
    dailyLimitMin INTEGER NOT NULL,
    startedOn TEXT NOT NULL
  )`,
  // UsageGoal.notifiedOn has its own table, so that it outlives the removal of the goal.
  'CREATE TABLE usageGoalNotifications (packageName TEXT PRIMARY KEY, notifiedOn TEXT NOT NULL)',
  `CREATE TABLE screenTimeCursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pulledUntilMs INTEGER NOT NULL,
    lookbackMs INTEGER NOT NULL,
    elapsedMs INTEGER NOT NULL,
    bootCount INTEGER NOT NULL
  )`,
];

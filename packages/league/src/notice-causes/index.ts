// Apart from `notices`, which the app downloads: only the server decides who is told what.

export * from './bans';
export * from './captains';
export * from './events';
export * from './fixtures';
export * from './overdue';
export * from './picks';
export * from './reminders';
export * from './wording';

// One download on the web, made after Home has painted. As several, the code that they share would
// be moved into the first download by the bundler.
export * from '@/features/account/entrance';
export * from '@/features/alerts';
export * from '@/features/club';
export * from '@/features/directory';
export * from '@/features/events';
export * from '@/features/fantasy';
export * from '@/features/fixtures';
export * from '@/features/home/quietDay';
export * from '@/features/honours';
export * from '@/features/leaderboards';
export * from '@/features/match/centre';
export * from '@/features/more';
export * from '@/features/notices';
export * from '@/features/offline';
export * from '@/features/pass';
export * from '@/features/player';
export * from '@/features/replies';
export * from '@/features/settings';
export * from '@/features/table';
export * from '@/features/team';

import { dayLabel } from '../calendar';
import type { Match } from '../matches';
import { describeSides, describeTime, type Naming, type NoticeWords } from './wording';

export const replyWantedNotice = (match: Match, naming: Naming): NoticeWords => ({
  kind: 'replyWanted',
  title: `Can you play on ${dayLabel(match.scheduledKickoff, naming.timeZone)}?`,
  body: `${describeSides(match, naming)}. Tell your captains: In, Maybe or Out.`,
  link: `/match/${match.id}`,
});

export const fantasyDeadlineNotice = (week: number, deadline: string, timeZone: string): NoticeWords => ({
  kind: 'fantasyDeadline',
  title: `Fantasy deadline: ${describeTime(deadline, timeZone)}`,
  body: `Make your transfers and choose your captain for week ${week} by then.`,
  link: '/fantasy',
});

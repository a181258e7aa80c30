import type { Snapshot } from '../matches';
import { scorerSummary } from '../timeline';

/** A line for each of a club's scorers, such as "Brooks 12', 40'". An awarded score has no scorers. */
export const scorerLines = ({ awardReason, events }: Snapshot, clubId: string) =>
  awardReason ? [] : scorerSummary(events, clubId).map(({ name, minutes }) => `${name} ${minutes}`);

import type { MatchState } from '@floodlit/client/wording';
import type { Match, Snapshot, TeamSheets } from '@floodlit/league/matches';
import type { Opponents } from '@/shared/football';
import type { Read } from '@/state';

/** What the Match screen hands to each of its parts. */
export interface ShownMatch {
  match: Match;
  /** The same match, once its events are here. */
  snapshot: Snapshot | undefined;
  sheets: Read<TeamSheets>;
  state: MatchState;
  clubs: Opponents;
}

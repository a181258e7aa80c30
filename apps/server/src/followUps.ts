import { forgetInvitationsToOldAddresses } from './features/accounts/invitations';
import { voidCodesToOldAddresses } from './features/accounts/resetCodes';
import { alertOfMatchChanges } from './features/alerts/recorder';
import {
  announceBansOfCards,
  announceMovedBans,
  dropBannedAtKickoff,
  keepBanRules,
} from './features/bans/following';
import { freeLeaversPlaces } from './features/events/leavers';
import { updateDeadlines } from './features/fantasy/deadlines';
import { rememberFormerWeek } from './features/imports/fixtures';
import { keepWithdrawnClubsKickoff } from './records/matches/withdrawals';
import { deleteReplacedPhotos } from './features/pictures/editing';
import { clearCheckInsWhenMoved } from './features/team/checkIns';
import { moveRepliesWithinDay } from './features/team/replies/saving';
import { clearVoidSignatures } from './features/team/signoffs';
import { undoSwapsWithKickoff } from './features/team/swaps';
import type { Derive } from './platform/changes/derived';
import type { Settings } from './platform/settings';
import { fixPlayersAtKickoff, leaveUnplayedLineups } from './records/matches/players';
import { restampAfterRename } from './records/matches/revs';
import { amendClosedSeasons } from './records/members/editing';
import type { FollowUps } from './records/writing';

/** What follows a change to the records, in order and in the change's own transaction. */
export const listFollowUps = (derive: Derive, settings: Settings): FollowUps => ({
  match: [
    keepWithdrawnClubsKickoff,
    undoSwapsWithKickoff,
    fixPlayersAtKickoff,
    keepBanRules,
    dropBannedAtKickoff,
    announceBansOfCards,
    clearVoidSignatures,
    rememberFormerWeek,
    moveRepliesWithinDay(settings),
    clearCheckInsWhenMoved(settings),
    alertOfMatchChanges(derive, settings),
  ],
  programme: [updateDeadlines, announceMovedBans],
  members: [
    restampAfterRename,
    amendClosedSeasons,
    leaveUnplayedLineups,
    freeLeaversPlaces,
    voidCodesToOldAddresses,
    forgetInvitationsToOldAddresses,
    deleteReplacedPhotos,
  ],
  atEnd: [],
});

import { forgetInvitationsToOldAddresses } from './features/accounts/invitations';
import { voidCodesToOldAddresses } from './features/accounts/resetCodes';
import { alertOfMatchChanges } from './features/alerts/recorder';
import { announceBansOfCards, dropBannedAtKickoff, storeBanRulesAtKickoff } from './features/bans/following';
import { notifyOfBans, notifyOfMovedBans } from './features/bans/notices';
import { freeLeaversPlaces } from './features/events/leavers';
import { notifyGuests } from './features/events/notices';
import { updateDeadlines } from './features/fantasy/deadlines';
import { remindOfDeadline } from './features/fantasy/reminders';
import { rememberFormerWeek } from './features/imports/fixtures';
import { notifyOfFixtures } from './features/matches/notices';
import { refuseUndoAfterWithdrawal } from './records/matches/withdrawals';
import { announceMovedPins } from './features/notices/list';
import { deleteReplacedPhotos } from './features/pictures/editing';
import { clearCheckInsWhenMoved } from './features/team/checkIns';
import { keepRepliesToTheirDay } from './features/team/replies/following';
import { notifyOfDepartures } from './features/team/notices/departures';
import { notifyOfDropOut } from './features/team/notices/dropOuts';
import { withdrawOutdatedRequestsToSign, withdrawOverdueLineup } from './features/team/notices/duties';
import { notifyOfPicks, withdrawPicks } from './features/team/notices/picks';
import { notifyOfClearedSignatures } from './features/team/notices/signatures';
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
    refuseUndoAfterWithdrawal,
    undoSwapsWithKickoff,
    fixPlayersAtKickoff,
    dropBannedAtKickoff,
    announceBansOfCards,
    withdrawOutdatedRequestsToSign,
    rememberFormerWeek,
  ],
  matches: [
    storeBanRulesAtKickoff,
    notifyOfClearedSignatures(settings.TIME_ZONE),
    clearVoidSignatures,
    keepRepliesToTheirDay(settings),
    clearCheckInsWhenMoved(settings),
    alertOfMatchChanges(derive, settings),
  ],
  programme: [updateDeadlines, remindOfDeadline(settings.TIME_ZONE)],
  members: [
    restampAfterRename,
    amendClosedSeasons,
    leaveUnplayedLineups,
    freeLeaversPlaces,
    voidCodesToOldAddresses,
    forgetInvitationsToOldAddresses,
    deleteReplacedPhotos,
    announceMovedPins,
  ],
  lineup: [notifyOfPicks(settings.TIME_ZONE), withdrawOverdueLineup],
  placesLost: [withdrawPicks],
  reply: [notifyOfDropOut(settings.TIME_ZONE)],
  bans: [notifyOfBans(settings.TIME_ZONE)],
  event: [notifyGuests(settings.TIME_ZONE)],
  atEnd: [
    notifyOfFixtures(settings.TIME_ZONE),
    notifyOfMovedBans(settings.TIME_ZONE),
    notifyOfDepartures(settings.TIME_ZONE),
  ],
});

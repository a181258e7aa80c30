import type { Member } from '@floodlit/league/accounts';
import { dueRoutes } from '@floodlit/league/due';
import { MINUTE_MS } from '@floodlit/league/matches';
import { dueNow, teamRoutes, type Dugout, type Duties } from '@floodlit/league/team';
import { editMatch } from '../../records/matches/editing';
import type { LeagueWriting } from '../../records/writing';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { submitLineup } from './lineups';
import { lockMatch, NOT_IN_DRAFT, readMatch, type StoredSnapshot } from '../../records/matches/reading';
import { saveAvailability } from './availability';
import { updateBench } from './bench';
import { checkIn, undoCheckIn } from './checkIns';
import { readAttendance, readDugout } from './dugout';
import { readDuties } from './duties';
import { serveInbox } from './inbox';
import { withdrawNote } from './notes';
import { serveReplies } from './replies/routes';
import { ownClubIn } from './sides';
import { signOff } from './signoffs';
import { makeSwap, undoSwap } from './swaps';

interface OnMatch {
  params: { id: string };
  member: Member;
}

export function serveTeam(context: Context) {
  const { serve, db, derive, writeAs } = context;
  serveInbox(context);
  serveReplies(context);

  const keptDuties = derive<Duties>([...teamRoutes.duties.follows, 'lineups']);
  // Kept for the minute at most, since time alone ends a departure's notice or makes a match overdue.
  const dutiesOf = (member: Member) =>
    keptDuties(`${member.clubId} ${Math.floor(Date.now() / MINUTE_MS)}`, () =>
      readTogether(db, (moment) => readDuties(moment, member)),
    );

  const dugoutOf = ({ params, member }: OnMatch) =>
    readTogether(db, async (moment) => {
      const match = await readMatch(moment, params.id, NOT_IN_DRAFT);
      return readDugout(moment, match, ownClubIn(match, member));
    });

  /** The match's lock makes captain, vice and the admin's whistles and cards take turns. */
  const inDugout = <Result>(
    { params, member }: OnMatch,
    change: (writing: LeagueWriting, match: StoredSnapshot, dugout: Dugout) => Promise<Result>,
  ) =>
    writeAs(member, async (writing) => {
      const match = await lockMatch(writing.db, params.id);
      return change(writing, match, await readDugout(writing.db, match, ownClubIn(match, member)));
    });

  serve(dueRoutes.now, async ({ member }) => ({
    due: dueNow(await dutiesOf(member), member.clubId),
    clubId: member.clubId,
  }));
  serve(teamRoutes.duties, ({ member }) => dutiesOf(member));
  serve(teamRoutes.dugout, dugoutOf);

  serve(teamRoutes.availability, async (call) => ({ players: (await dugoutOf(call)).availability }));

  serve(teamRoutes.saveAvailability, (call) =>
    inDugout(call, async (writing, match, dugout) => {
      const skipped = await saveAvailability(writing, match, dugout, call.member, call.body);
      const saved = { ...dugout, ...(await readAttendance(writing.db, dugout, dugout.players)) };
      await updateBench(writing, match, dugout, saved);
      return { players: saved.availability, skipped };
    }),
  );

  serve(teamRoutes.withdrawNote, (call) =>
    inDugout(call, async (writing, match, dugout) => {
      await withdrawNote(writing, dugout, call.member, call.params.noteId);
      return readDugout(writing.db, match, dugout.clubId);
    }),
  );

  serve(teamRoutes.submitLineup, (call) => inDugout(call, (...held) => submitLineup(...held, call.body)));
  serve(teamRoutes.checkIn, (call) => inDugout(call, (...held) => checkIn(...held, call.params.memberId)));
  serve(teamRoutes.undoCheckIn, (call) =>
    inDugout(call, (...held) => undoCheckIn(...held, call.params.memberId)),
  );
  serve(teamRoutes.swap, (call) =>
    inDugout(call, (...held) => makeSwap(...held, call.params.subId, call.body)),
  );
  serve(teamRoutes.undoSwap, (call) => inDugout(call, (...held) => undoSwap(...held, call.params.subId)));

  serve(teamRoutes.signOff, async (call) => {
    await writeAs(call.member, (writing) =>
      editMatch(writing, call.params.id, (match) => signOff(writing, match, call.member, call.body)),
    );
    return dugoutOf(call);
  });
}

import { permissionsOf, type Member } from '@floodlit/league/accounts';
import type { Access } from '@floodlit/league/api';
import { keyBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { forbidden, Refusal } from '../../platform/http/refusal';
import { CURRENT_SEASON } from '../seasons/reading';
import { sessions } from './loginTables';
import { readMembers } from './reading';
import { members } from './tables';

export interface Caller {
  sessionId: string;
  member: Member;
}

/** Those of the sessions that have not ended, each with its member. */
export async function readCallers(db: Database, sessionIds: string[]): Promise<Caller[]> {
  const open = await db.select().from(sessions).where(isAmong(sessions.id, sessionIds));
  const ids = open.map(({ memberId }) => memberId);
  const byId = keyBy(await readMembers(db, CURRENT_SEASON, isAmong(members.id, ids)), ({ id }) => id);
  return open.flatMap(({ id, memberId }) => {
    const member = byId[memberId];
    return member ? [{ sessionId: id, member }] : [];
  });
}

export function demandAccess(member: Member, access: Access) {
  if (access === 'public' || access === 'account') return;
  if (member.status !== 'approved') {
    throw new Refusal(403, 'not_approved', "The league hasn't approved your account.");
  }
  const may = permissionsOf(member);
  if (!may.seeLeague) throw new Refusal(403, 'not_approved', "You aren't registered for this season.");
  if (access === 'admin' && !may.runLeague) throw forbidden('Only the league admin can do this.');
  if (access === 'scorer' && !may.keepScore)
    throw forbidden('Only a scorer or the league admin can do this.');
  if (access === 'captain' && !may.leadClub) {
    throw forbidden("Only a club's captain or vice-captain can do this.");
  }
}

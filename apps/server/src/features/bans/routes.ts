import { banRoutes, type Ban, type BanEntry } from '@floodlit/league/bans';
import { eq } from 'drizzle-orm';
import { groupBy, orderBy, pick, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { conflict, found, invalid, refuseIfChanged } from '../../platform/http/refusal';
import { readBans } from '../../records/bans/reading';
import { banRulings } from '../../records/bans/tables';
import { audit } from '../../records/history/audit';
import { matchEvents } from '../../records/matches/tables';
import { readMember } from '../../records/members/reading';
import { readSeason } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';
import { announceBans } from './following';

const auditedFields = (ban?: Ban) => ban && pick(ban, ['matchCount', 'reason', 'isLifted']);

async function saveBan(writing: LeagueWriting, id: string, entry: BanEntry) {
  const { db } = writing;
  const { memberId, matchCount, reason, isLifted } = entry;
  const { clubId, formerClubId } = await readMember(db, memberId);
  if (!clubId && !formerClubId) throw invalid('Only a player can be banned.');
  const readOwn = async () => (await readBans(db, [memberId])).filter((ban) => ban.id === id);
  const [before] = await readOwn();
  if (before) refuseIfChanged(before, entry);
  else if (await db.$count(matchEvents, eq(matchEvents.id, id)))
    throw conflict('ban_gone', 'Its card has been changed or deleted, so this ban is gone.');
  else if (await db.$count(banRulings, eq(banRulings.id, id)))
    throw conflict('id_taken', "This id is another player's ban.");

  const now = new Date().toISOString();
  const liftedAt = isLifted ? now : null;
  await db
    .insert(banRulings)
    .values({ id, memberId, matchCount, reason, liftedAt, startsAt: before ? null : now })
    .onConflictDoUpdate({
      target: [banRulings.memberId, banRulings.id],
      set: { matchCount, reason, ...(isLifted !== before?.isLifted && { liftedAt }) },
    });
  const after = found(await readOwn(), 'ban');
  const about = {
    subject: 'member',
    subjectId: memberId,
    item: 'ban',
    seasonId: (await readSeason(db)).id,
  } as const;
  await audit(writing, [{ ...about, before: auditedFields(before), after: auditedFields(after) }]);
  announceBans(writing, [memberId]);
  await writing.followUp('bans', [memberId]);
  return after;
}

export function serveBans({ serve, serveShared, writeInTurn, db }: Context) {
  const readAll = () => readTogether(db, (moment) => readBans(moment));

  serveShared(banRoutes.standing, async () => {
    const standing = (await readAll()).filter(({ matchesLeft }) => matchesLeft > 0);
    return {
      banned: Object.entries(groupBy(standing, ({ memberId }) => memberId)).map(([memberId, own]) => ({
        memberId,
        matchesLeft: sumBy(own, ({ matchesLeft }) => matchesLeft),
      })),
    };
  });

  serveShared(banRoutes.all, async () => ({ bans: orderBy(await readAll(), ['startsAt', 'id'], ['desc']) }));

  serve(banRoutes.save, ({ member, params, body }) =>
    writeInTurn(member, (writing) => saveBan(writing, params.id, body)),
  );
}

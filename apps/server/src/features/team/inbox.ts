import { involves, isOverdue } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { and } from 'drizzle-orm';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { invalid } from '../../platform/http/refusal';
import { correctLineup } from './lineups';
import { lockMatch, readMatch, selectMatches, THIS_SEASON, UNSIGNED } from '../../records/matches/reading';
import { readDugout } from './dugout';
import { readNotedAvailability, readSeasonNotes } from './adminNotes';
import { markNotesRead } from './notes';
import { readOpenResults } from './signoffs';

export function serveInbox({ serve, serveShared, db, writeAs }: Context) {
  serve(inboxRoutes.availability, ({ params }) =>
    readTogether(db, async (moment) => readNotedAvailability(moment, await readMatch(moment, params.id))),
  );

  serveShared(inboxRoutes.notes, async () => ({ notes: await readSeasonNotes(db) }));

  serve(inboxRoutes.markNotesRead, async ({ member, body }) => {
    await writeAs(member, (writing) => markNotesRead(writing, body.noteIds));
    return { ok: true } as const;
  });

  serve(inboxRoutes.openResults, () =>
    readTogether(db, async (moment) => ({
      results: await readOpenResults(moment),
      overdue: (await selectMatches(moment, and(THIS_SEASON, UNSIGNED))).filter((match) =>
        isOverdue(match, Date.now()),
      ),
    })),
  );

  serve(inboxRoutes.enterLineup, ({ member, params: { id, clubId }, body }) =>
    writeAs(member, async (writing) => {
      const match = await lockMatch(writing.db, id);
      if (!involves(match, clubId)) throw invalid("That club isn't playing in this match.");
      return correctLineup(writing, match, await readDugout(writing.db, match, clubId), body);
    }),
  );
}

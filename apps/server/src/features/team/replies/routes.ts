import { replyRoutes } from '@floodlit/league/replies';
import { teamRoutes } from '@floodlit/league/team';
import type { Context } from '../../../context';
import { lockMatch } from '../../../records/matches/reading';
import { ownClubIn } from '../sides';
import { readOwnReplies } from './reading';
import { remindOfComingMatches, remindSilent } from './reminders';
import { saveReply } from './saving';

export function serveReplies(context: Context) {
  const { serve, db, writeAs, workers } = context;
  const { TIME_ZONE } = context.settings;

  serve(replyRoutes.own, ({ member }) => readOwnReplies(db, member));

  serve(replyRoutes.save, ({ member, params, body }) =>
    writeAs(member, (writing) => saveReply(writing, member, params.id, body, TIME_ZONE)),
  );

  serve(teamRoutes.remind, ({ member, params }) =>
    writeAs(member, async (writing) => {
      const match = await lockMatch(writing.db, params.id);
      return { reminded: await remindSilent(writing, match, ownClubIn(match, member), TIME_ZONE) };
    }),
  );

  workers.hourly('remind to reply', () => remindOfComingMatches(context));
}

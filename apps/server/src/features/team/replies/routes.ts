import { replyRoutes } from '@floodlit/league/replies';
import type { Context } from '../../../context';
import { readOwnReplies } from './reading';
import { saveReply } from './saving';

export function serveReplies({ serve, db, writeAs, settings: { TIME_ZONE } }: Context) {
  serve(replyRoutes.own, ({ member }) => readOwnReplies(db, member));

  serve(replyRoutes.save, ({ member, params, body }) =>
    writeAs(member, (writing) => saveReply(writing, member, params.id, body, TIME_ZONE)),
  );
}

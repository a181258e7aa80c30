import { awarded, deskRoutes, withoutAward } from '@floodlit/league/desk';
import { isSameScore } from '@floodlit/league/matches';
import type { Context } from '../../context';
import { conflict } from '../../platform/http/refusal';
import { correctEvent, deleteEvent, recordEvent } from './events';
import { changeStatus, correctWhistle, undoWhistle } from './whistles';

export function serveDesk({ serve, editMatch }: Context) {
  serve(deskRoutes.setStatus, ({ params, body }) =>
    editMatch(params.id, (match) => changeStatus(match, body)),
  );

  serve(deskRoutes.correctWhistle, ({ params, body }) =>
    editMatch(params.id, (match) => correctWhistle(match, params.whistle, body.at)),
  );

  serve(deskRoutes.undoWhistle, ({ params }) =>
    editMatch(params.id, (match) => undoWhistle(match, params.whistle)),
  );

  serve(deskRoutes.move, ({ params, body }) =>
    editMatch(params.id, ({ status, scheduledKickoff }) => {
      if (status !== 'scheduled')
        throw conflict('wrong_status', "Only a match that hasn't started can be moved.");
      const inUtc = new Date(body.scheduledKickoff ?? scheduledKickoff).toISOString();
      return { ...body, scheduledKickoff: inUtc, movedByAdmin: true };
    }),
  );

  serve(deskRoutes.setStream, ({ params, body }) => editMatch(params.id, () => body));

  serve(deskRoutes.award, ({ params, body }) =>
    editMatch(params.id, (match) => {
      const isRetry = match.awardReason === body.reason && isSameScore(match, body);
      return isRetry ? null : awarded(match, body, Date.now());
    }),
  );

  serve(deskRoutes.withdrawAward, ({ params }) =>
    editMatch(params.id, (match) => (match.awardReason ? withoutAward(match) : null)),
  );

  serve(deskRoutes.recordEvent, ({ params, body }) =>
    editMatch(params.id, (match, { db }) => recordEvent(db, match, params.eventId, body)),
  );

  serve(deskRoutes.correctEvent, ({ params, body }) =>
    editMatch(params.id, (match, { db }) => correctEvent(db, match, params.eventId, body)),
  );

  serve(deskRoutes.deleteEvent, ({ params }) =>
    editMatch(params.id, (match, { db }) => deleteEvent(db, match, params.eventId)),
  );
}

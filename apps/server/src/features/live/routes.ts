import websocket from '@fastify/websocket';
import { BEARER_PROTOCOL, LIVE_PATH, MAX_MESSAGE_BYTES } from '@floodlit/league/live';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { Refusal } from '../../platform/http/refusal';
import { bearerToken } from '../../platform/sessions/identify';
import type { Caller } from '../../records/members/access';
import { deliverAlerts } from './alerts';
import { deliverAnnouncements } from './announcements';
import { broadcastChanges } from './broadcast';
import { createLiveContext } from './context';
import { converse } from './conversation';
import { evictViewers } from './eviction';
import { tellLeagueChanges } from './leagueChanges';
import { Scoreboard } from './scoreboard';
import { limitSockets } from './socketLimit';
import { Viewer } from './viewer';

function subprotocolToken({ headers }: FastifyRequest) {
  const [name, token] = headers['sec-websocket-protocol']?.split(',') ?? [];
  return name === BEARER_PROTOCOL ? token?.trim() : undefined;
}

export async function serveLive(shared: Context) {
  const context = createLiveContext(shared);
  const { app, admit } = context;
  const scoreboard = new Scoreboard();
  const publishStored = await broadcastChanges(context, scoreboard);
  await tellLeagueChanges(context);
  const alerts = await deliverAlerts(context, (matchId) => publishStored([matchId]));
  deliverAnnouncements(context);
  evictViewers(context);
  const limit = limitSockets(context.audience);

  const options = {
    maxPayload: MAX_MESSAGE_BYTES,
    // Every socket is written the same frames, which compressing for each would undo.
    perMessageDeflate: false,
    // A phone that has lost its signal never answers a close, and must not hold up a shutdown.
    closeTimeout: 1_000,
    handleProtocols: (offered: Set<string>) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  };
  // The errors are clients' own, such as an oversized message, and the socket is already closing for them.
  await app.register(websocket, { options, errorHandler: (_error, socket) => socket.close() });

  const access = 'member';
  app.route({
    method: 'GET',
    url: LIVE_PATH,
    config: { access },
    schema: { hide: true },
    async onRequest(request) {
      const caller = await admit(bearerToken(request) ?? subprotocolToken(request), access);
      request.setDecorator('caller', caller);
      await limit.makeRoom(caller.member.id);
    },
    // Not async, so that no other handshake comes between this count and the socket's joining the audience.
    preHandler: (request, _reply, done) =>
      done(limit.refusalOf(request.getDecorator<Caller>('caller').member.id)),
    handler() {
      throw new Refusal(426, 'invalid', 'Open this address as a WebSocket.');
    },
    wsHandler(socket, request) {
      converse(
        context,
        { scoreboard, alerts, publishStored },
        new Viewer(socket, request.socket, request.getDecorator<Caller>('caller')),
      );
    },
  });
}

import { checksumOf, ClientMessage, CLOSE_CODES, MAX_SUBSCRIPTIONS } from '@floodlit/league/live';
import type { LiveContext } from './context';
import type { AlertDelivery } from './alerts';
import { encode } from './frames';
import type { Scoreboard } from './scoreboard';
import type { Viewer } from './viewer';

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

interface Sources {
  scoreboard: Scoreboard;
  alerts: AlertDelivery;
  publishStored: (ids: string[]) => Promise<void>;
}

/** An earlier season's match is read when somebody subscribes to it. A socket has one such read at a time. */
function loadOlderMatches(context: LiveContext, { scoreboard, publishStored }: Sources, viewer: Viewer) {
  const missing = () => viewer.matchIds.filter((id) => !scoreboard.snapshot(id));
  if (viewer.isLoading || missing().length === 0) return;
  viewer.isLoading = true;
  context.inBackground(async () => {
    let loaded;
    while (loaded !== viewer.matchIds) {
      loaded = viewer.matchIds;
      await publishStored(missing());
    }
    viewer.isLoading = false;
  });
}

function pong(
  { changes, slowLane, staleness }: LiveContext,
  { scoreboard }: Sources,
  viewer: Viewer,
  checksum?: number,
) {
  // A pong vouches for the scores. Without one the app says that it is offline, which is then the truth.
  if (!changes.isHearing()) return;
  // Otherwise the app would think that it had missed what is still waiting for it.
  slowLane.flush(viewer);
  const serverTime = Date.now();
  const state = { revs: scoreboard.revs(viewer.matchIds), changedAt: staleness.seenBy(viewer) };
  viewer.send(encode(checksum === checksumOf(state) ? serverTime : { type: 'pong', serverTime, ...state }));
}

function reply(context: LiveContext, sources: Sources, viewer: Viewer, text: string) {
  const { scoreboard } = sources;
  const sent = parse(text);
  if (typeof sent === 'number') return pong(context, sources, viewer, sent);
  const { data: message, error } = ClientMessage.safeParse(sent);
  if (message?.type === 'subscribe') {
    const { matchIds, heldRevs } = message;
    const isHeld = (id: string) => heldRevs?.[matchIds.indexOf(id)] === scoreboard.snapshot(id)?.rev;
    context.audience.subscribe(viewer, matchIds);
    viewer.takesPatches = heldRevs !== undefined;
    viewer.send(scoreboard.updates(viewer.matchIds.filter((id) => !isHeld(id))));
    loadOlderMatches(context, sources, viewer);
  } else if (message?.type === 'ping') {
    pong(context, sources, viewer);
  } else if (error?.issues.some(({ code }) => code === 'too_big')) {
    viewer.socket.close(CLOSE_CODES.overLimit, `Subscribe to at most ${MAX_SUBSCRIPTIONS} matches.`);
  }
}

/** Answers one socket until it closes. Messages that it doesn't understand are ignored. */
export function converse(context: LiveContext, sources: Sources, viewer: Viewer) {
  const { alerts } = sources;
  const { socket } = viewer;
  const admit = () => {
    if (!viewer.admitMessage()) socket.close(CLOSE_CODES.overLimit, 'Too many messages.');
    return socket.readyState === socket.OPEN;
  };
  context.audience.add(viewer);
  alerts.catchUp(viewer);
  socket
    .on('message', (data: Buffer) => admit() && reply(context, sources, viewer, data.toString()))
    .on('ping', admit)
    .on('pong', (receipt) => alerts.confirm(viewer, receipt.toString()) || admit())
    .on('close', () => context.audience.remove(viewer));
}

import type { Socket } from 'node:net';
import { FLOOD_LIMIT } from '@floodlit/league/live';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../../records/members/access';

const MAX_UNSENT_BYTES = 1024 * 1024;

/** One open socket. A class, so that ten thousand of them share their methods. */
export class Viewer {
  readonly sessionId: string;
  readonly memberId: string;
  clubId: string | null;
  matchIds: readonly string[] = [];
  takesPatches = false;
  /** Whether matches that it has subscribed to are being read from the database. */
  isLoading = false;
  private windowEndsAt = 0;
  private messagesInWindow = 0;
  lastHeardAt = Date.now();

  constructor(
    readonly socket: WebSocket,
    private readonly stream: Socket,
    { sessionId, member }: Caller,
  ) {
    this.sessionId = sessionId;
    this.memberId = member.id;
    this.clubId = member.clubId;
  }

  /**
   * Sends what `encode` gave, in one write. A reader too far behind is dropped, and catches up by reconnecting.
   * A `receipt` follows them in a ping frame, which every WebSocket echoes once it has read that far.
   */
  send(frames: Buffer, receipt?: string) {
    const { socket, stream } = this;
    if (socket.readyState !== socket.OPEN) return;
    if (stream.writableLength > MAX_UNSENT_BYTES) return socket.terminate();
    if (!receipt) return void stream.write(frames);
    stream.cork();
    stream.write(frames);
    socket.ping(receipt);
    stream.uncork();
  }

  /** Counts a message from the client; false once it is sending more than any app would. */
  admitMessage() {
    this.lastHeardAt = Date.now();
    if (this.lastHeardAt >= this.windowEndsAt) {
      this.windowEndsAt = this.lastHeardAt + FLOOD_LIMIT.windowMs;
      this.messagesInWindow = 0;
    }
    return ++this.messagesInWindow <= FLOOD_LIMIT.messages;
  }
}

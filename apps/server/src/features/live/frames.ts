import type { MatchPatch, ServerMessage } from '@floodlit/league/live';
import { Sender } from 'ws';

declare module 'ws' {
  /** Its published types leave this export out. */
  export const Sender: { frame: (text: Buffer, options: { fin: boolean; opcode: number }) => Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1 };

/** Frames messages once, however many sockets they go to. A socket's own `send` would frame them anew for each. */
export const encode = (...messages: (ServerMessage | MatchPatch | number)[]) =>
  Buffer.concat(
    messages.flatMap((message) => Sender.frame(Buffer.from(JSON.stringify(message)), WHOLE_TEXT)),
  );

import type { MatchPatch, ServerMessage } from '@floodlit/league/live';

const FINAL_TEXT = 0x81;

/** The header of a server's text frame (RFC 6455, section 5.2). */
function headerFor(length: number) {
  if (length < 126) return Buffer.of(FINAL_TEXT, length);
  if (length < 2 ** 16) return Buffer.of(FINAL_TEXT, 126, length >> 8, length & 0xff);
  const header = Buffer.of(FINAL_TEXT, 127, 0, 0, 0, 0, 0, 0, 0, 0);
  header.writeBigUInt64BE(BigInt(length), 2);
  return header;
}

/** Frames messages once, however many sockets they go to. `ws` can only frame them anew for each. */
export const encode = (...messages: (ServerMessage | MatchPatch | number)[]) =>
  Buffer.concat(
    messages.flatMap((message) => {
      const text = Buffer.from(JSON.stringify(message));
      return [headerFor(text.length), text];
    }),
  );

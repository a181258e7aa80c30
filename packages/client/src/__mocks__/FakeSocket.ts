import { ClientMessage } from '@floodlit/league/live';
import { createNanoEvents } from 'nanoevents';

type SocketEvent = { data?: unknown; code?: number };

/** A short ping arrives as a ping and its checksum. */
type OnSend = (message: ClientMessage, checksum?: number) => void;

/** A WebSocket whose far end is the test. */
export class FakeSocket {
  readonly sent: ClientMessage[] = [];
  isClosed = false;
  /** Looks open, but carries nothing either way. */
  isDead = false;
  private readonly events = createNanoEvents<Record<string, (event: SocketEvent) => void>>();
  private readonly onSend: OnSend;

  constructor(onSend: OnSend) {
    this.onSend = onSend;
  }

  addEventListener(type: string, listener: (event: SocketEvent) => void) {
    this.events.on(type, listener);
  }

  send(text: string) {
    const sent: unknown = JSON.parse(text);
    const checksum = typeof sent === 'number' ? sent : undefined;
    const message = ClientMessage.parse(checksum === undefined ? sent : { type: 'ping' });
    this.sent.push(message);
    if (!this.isDead) this.onSend(message, checksum);
  }

  close() {
    this.isClosed = true;
  }

  emit(type: 'open' | 'message' | 'close', event: SocketEvent = {}) {
    if (!this.isDead) this.events.emit(type, event);
  }

  deliver(message: unknown) {
    this.emit('message', { data: JSON.stringify(message) });
  }
}

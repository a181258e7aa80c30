import pg from 'pg';
import { untilDatabaseAnswers } from './retry';

// A listener only reads, so without a heartbeat it would never learn that its link had died.
const HEARTBEAT_MS = 5_000;

interface Listening {
  config: pg.ClientConfig;
  channel: string;
  onNotify: (payload: string) => void;
  onResume: () => void;
  onLost: () => void;
  signal: AbortSignal;
}

async function listenOnce({ config, channel, onNotify, signal }: Listening, onEnd: () => void) {
  const client = new pg.Client({ ...config, query_timeout: HEARTBEAT_MS });
  const hangUp = () => void client.end();
  client.on('error', hangUp).on('notification', ({ payload = '' }) => onNotify(payload));
  try {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    signal.throwIfAborted();
  } catch (error) {
    hangUp();
    throw error;
  }
  const heartbeat = setInterval(() => void client.query('select 1').catch(hangUp), HEARTBEAT_MS);
  signal.addEventListener('abort', hangUp);
  client.once('end', () => {
    clearInterval(heartbeat);
    signal.removeEventListener('abort', hangUp);
    if (!signal.aborted) onEnd();
  });
}

/** Holds a LISTEN connection until `signal` aborts, making a new one whenever it is lost. */
export function keepListening(listening: Listening) {
  const listenAgain = () => {
    listening.onLost();
    untilDatabaseAnswers(() => listenOnce(listening, listenAgain), listening.signal).then(
      listening.onResume,
      (error: unknown) => {
        if (!listening.signal.aborted) throw error;
      },
    );
  };
  return listenOnce(listening, listenAgain);
}

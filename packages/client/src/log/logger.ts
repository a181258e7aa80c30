/** `info` is part of life on a poor signal, `warn` cost the user something, and `error` is a fault of ours. */
type Level = 'info' | 'warn' | 'error';

interface LogEntry {
  at: number;
  level: Level;
  what: string;
  cause: string;
  times: number;
}

/** For each level, so that an hour offline can't push a crash out. */
const KEPT_ENTRIES = 30;
const KEPT_CAUSES = 3;
const KEPT_FRAMES = 8;
const FRAME = /[\w.-]+\.(?:[cm]?js|tsx?|(?:js)?bundle):\d+:\d+/g;
const WORD = /^\w{1,30}$/;

/** An error's kind and place. Its message is left out, since that can quote a name, a note or a token. */
function describe(error: unknown, withFrames: boolean, depth = 1): string {
  if (!(error instanceof Error)) return error === undefined ? '' : typeof error;
  const { name, kind, status, code }: Error & { kind?: unknown; status?: unknown; code?: unknown } = error;
  const words = [name, kind, status, code]
    .map((word) => String(word ?? ''))
    .filter((word) => WORD.test(word));
  const frames = withFrames ? (error.stack?.replace(error.message, '').match(FRAME) ?? []) : [];
  const cause = depth < KEPT_CAUSES && describe(error.cause, false, depth + 1);
  return [[...words, ...(cause ? ['<', cause] : [])].join(' '), ...frames.slice(0, KEPT_FRAMES)].join(
    '\n  at ',
  );
}

let entries: LogEntry[] = [];

/** `what` goes into the diagnostic report, so it is fixed text with nobody's data in it. */
const logAt = (level: Level) => (what: string, error?: unknown) => {
  const cause = describe(error, level === 'error');
  const peers = entries.filter((entry) => entry.level === level);
  const same = peers.find((entry) => entry.what === what && entry.cause === cause);
  const dropped = same ?? peers.at(-KEPT_ENTRIES);
  entries = entries.filter((entry) => entry !== dropped);
  entries.push({ at: Date.now(), level, what, cause, times: (same?.times ?? 0) + 1 });
  if (level === 'error') console.error(what, error);
};

/** The one log of the app or the console. It stays in memory until somebody copies a diagnostic report. */
export const logger = {
  info: logAt('info'),
  warn: logAt('warn'),
  error: logAt('error'),
  /** Oldest first. */
  entries: (): readonly LogEntry[] => entries,
};

/** For a promise that the caller can do without: `.catch(logFailure('Saving the profile'))`. */
export const logFailure =
  (what: string, level: Level = 'warn') =>
  (error: unknown): undefined =>
    void logger[level](what, error);

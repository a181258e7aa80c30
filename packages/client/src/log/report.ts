import { logger } from './logger';

/** Text to send to whoever runs the league. Like the log, `facts` must hold nothing about a person. */
export function diagnosticReport(facts: Record<string, string | number | undefined>) {
  const log = logger.entries().map(({ at, level, what, cause, times }) => {
    const repeats = times > 1 ? ` (${times} times)` : '';
    return `${new Date(at).toISOString()} ${level} ${what}${repeats}${cause && `: ${cause}`}`;
  });
  return [
    `Floodlit diagnostic report, ${new Date().toISOString()}`,
    ...Object.entries(facts).map(([name, value = 'unknown']) => `${name}: ${value}`),
    '',
    ...(log.length > 0 ? log : ['Nothing has gone wrong since the start.']),
  ].join('\n');
}

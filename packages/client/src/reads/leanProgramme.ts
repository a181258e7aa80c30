import { Match } from '@floodlit/league/matches';

/** As JSON, by field. */
const defaultsOfMatch = () =>
  new Map(
    Object.entries(Match.shape).map(([name, field]) => [
      name,
      JSON.stringify(field.safeParse(undefined).data),
    ]),
  );

/** The programme is most of what the disk holds, so it is saved without the values that reading it fills in. */
export function leanProgramme({ matches }: { matches: Match[] }) {
  const defaults = defaultsOfMatch();
  const differs = ([name, value]: [string, unknown]) =>
    defaults.get(name) === undefined || defaults.get(name) !== JSON.stringify(value);
  return { matches: matches.map((match) => Object.fromEntries(Object.entries(match).filter(differs))) };
}

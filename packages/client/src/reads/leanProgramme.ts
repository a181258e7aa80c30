import { Match } from '@floodlit/league/matches';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omitBy } from 'es-toolkit/object/omitBy';

/** The programme is most of what the disk holds, so it is saved without the values that reading it fills in. */
export function leanProgramme({ matches }: { matches: Match[] }) {
  const defaults = mapValues(Match.shape, (field) => field.safeParse(undefined).data);
  const isDefault = (value: unknown, name: keyof Match) =>
    value === defaults[name] ||
    (Array.isArray(value) && JSON.stringify(value) === JSON.stringify(defaults[name]));
  return { matches: matches.map((match) => omitBy(match, isDefault)) };
}

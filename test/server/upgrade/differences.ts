import { difference, intersection, isEqual, isPlainObject, uniq } from 'es-toolkit';

const KEYS = ['id', 'memberId', 'teamId', 'matchId', 'clubId'];

const keysOf = (item) => (isPlainObject(item) ? KEYS.flatMap((key) => item[key] ?? []) : [item]);
const WAYS_TO_NAME = [(item) => keysOf(item)[0], (item) => keysOf(item).join('')];
const areDistinct = (keys: unknown[]) => keys.every(Boolean) && uniq(keys).length === keys.length;
const shown = (value) => (isPlainObject(value) ? '{…}' : String(value));

/** Pairs items by their ids, or by their places if they have none. */
function listDifferences(before: unknown[], after: unknown[], field: string) {
  const keyOf = WAYS_TO_NAME.find((name) => areDistinct(before.map(name)) && areDistinct(after.map(name)));
  if (!keyOf) {
    return differences({ ...before, length: before.length }, { ...after, length: after.length }, field);
  }
  const [old, now] = [before.map(keyOf), after.map(keyOf)];
  const kept = intersection(old, now);
  return [
    ...difference(old, now).map((key) => `${field} loses ${key}`),
    ...difference(now, old).map((key) => `${field} gains ${key}`),
    ...(isEqual(kept, intersection(now, old)) ? [] : [`${field} is in the order ${now}`]),
    ...kept.flatMap((key) =>
      differences(before[old.indexOf(key)], after[now.indexOf(key)], `${field}.${key}`),
    ),
  ];
}

/** A line for each value of `before` that `after` doesn't repeat. A new field is no difference; a new item is. */
export function differences(before, after, field = ''): string[] {
  if (Array.isArray(before) && Array.isArray(after)) return listDifferences(before, after, field);
  if (isPlainObject(before) && isPlainObject(after)) {
    return Object.keys(before).flatMap((key) => differences(before[key], after[key], `${field}.${key}`));
  }
  // Every start gives each match a later `rev`, so that phones take the server's copy.
  const isRight = field.endsWith('.rev') ? after > before : after === before;
  return isRight ? [] : [`${field} ${shown(before)} → ${shown(after)}`.trim()];
}

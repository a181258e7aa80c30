const JULY = 6;

/** A name such as 2026/27 for the season that `date` falls in. */
export function seasonNameAt(date: Date) {
  const firstYear = date.getUTCFullYear() - (date.getUTCMonth() < JULY ? 1 : 0);
  return `${firstYear}/${String(firstYear + 1).slice(2)}`;
}

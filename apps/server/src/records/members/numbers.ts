/** Gives numbers such as FL-26-0241: the season's year, then a count that goes on from the highest taken. */
export function memberNumbers(season: string, taken: Iterable<string>) {
  const year = (/\d{4}/.exec(season)?.[0] ?? String(new Date().getFullYear())).slice(2);
  let last = 0n;
  for (const number of taken) {
    const count = BigInt(/^FL-\d\d-(\d+)$/i.exec(number)?.[1] ?? 0);
    if (count > last) last = count;
  }
  return () => `FL-${year}-${String(++last).padStart(4, '0')}`;
}

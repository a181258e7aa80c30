/** What makes a file's row and a stored match the same fixture. */
export const fixtureKey = (week: number, { homeId, awayId }: { homeId: string; awayId: string }) =>
  `${week} ${homeId} ${awayId}`;

import type { Match } from '@floodlit/league/matches';
import { Link } from 'wouter';
import { buttonLook } from '@/shared/ui';
import { useSeason, useSeasonMatches } from '@/state';

export const GENERATE_PATH = '/matches/generate';

export const isUnderWay = (season: Match[]) => season.some(({ status }) => status !== 'scheduled');

/** Nothing once a match has been played. */
export function GenerateLink() {
  const matches = useSeasonMatches().data;
  if (useSeason().state === 'closed' || !matches || isUnderWay(matches)) return null;
  const isFirst = matches.length === 0;
  return (
    <Link href={GENERATE_PATH} className={isFirst ? buttonLook('primary') : buttonLook('link')}>
      {isFirst ? 'Generate fixtures' : 'Generate the fixtures again'}
    </Link>
  );
}

import { seasonRoutes } from '@floodlit/league/seasons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { Link, Redirect, useLocation } from 'wouter';
import { Empty, Loaded, Page, SEASON_LOOKS } from '@/shared/ui';
import { SeasonContext, useRead, useCurrentSeason } from '@/state';

export const BACK_TO_SEASONS = { href: '~/console/league/seasons', label: 'Seasons' };

function useListedSeason(id: string) {
  const answer = useRead(seasonRoutes.list);
  return { answer, season: answer.data?.seasons.find((season) => season.id === id) };
}

/** Stays in view on every page of a season that isn't the current one. */
export function SeasonBanner({ id }: { id: string }) {
  const { season } = useListedSeason(id);
  if (!season || season.state === 'current') return null;
  const isDraft = season.state === 'draft';
  const Icon = SEASON_LOOKS[season.state].icon;
  return (
    <div
      data-testid="season-banner"
      className={clsx(
        'flex items-center gap-2 px-4 text-sm lg:px-8',
        isDraft ? 'bg-cyan/13 text-cyan' : 'bg-raised',
      )}
    >
      <Icon aria-hidden size={18} className="shrink-0" />
      <p className="flex-1 py-1 font-semibold">
        {isDraft ? `Editing the draft ${season.name}` : `${season.name} is closed: read-only`}
      </p>
      <Link
        href="~/console/league"
        className="grid min-h-11 min-w-11 place-items-center font-semibold text-white underline"
      >
        Exit
      </Link>
    </div>
  );
}

/** Makes the pages inside it read and change this season. The current season's have addresses of their own. */
export function OtherSeason({ id, children }: { id: string; children: ReactNode }) {
  const { answer, season } = useListedSeason(id);
  const [path] = useLocation();
  if (id === useCurrentSeason().id) return <Redirect to={`~/console${path}`} replace />;
  if (season) return <SeasonContext value={season}>{children}</SeasonContext>;
  return (
    <Page title="Season" back={BACK_TO_SEASONS}>
      <Loaded answer={answer}>
        {() => (
          <Empty icon={IoSearchOutline} title="Season not found">
            If it was a draft, it has been discarded. Go back to see the others.
          </Empty>
        )}
      </Loaded>
    </Page>
  );
}

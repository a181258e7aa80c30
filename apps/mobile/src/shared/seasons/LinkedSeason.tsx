import { Id } from '@floodlit/league/api';
import type { ComponentType, ReactNode } from 'react';
import { InSeason } from '@/state';
import type { SeasonParam } from '../routing';
import { useSeasons } from './useSeasons';

/** The season that a link names. One that members can't look at gives way to the current one. */
export function LinkedSeason({ season, children }: SeasonParam & { children: ReactNode }) {
  const { data: id } = Id.safeParse(season);
  const isListed = useSeasons()?.some((listed) => listed.id === id) ?? true;
  return <InSeason id={isListed ? id : null}>{children}</InSeason>;
}

/** Shows a screen in the season of its `season` param. */
export const inLinkedSeason = <Props extends { route: { params?: SeasonParam } }>(
  Screen: ComponentType<Props>,
) =>
  function InLinkedSeason(props: Props) {
    return (
      <LinkedSeason season={props.route.params?.season}>
        <Screen {...props} />
      </LinkedSeason>
    );
  };

import { permissionsOf, type Member } from '@floodlit/league/accounts';
import type { InSeason, ParsedInput, RouteAnswer, Topic } from '@floodlit/league/api';
import { desc } from 'drizzle-orm';
import type { z } from 'zod';
import type { Derive } from '../../platform/changes/derived';
import type { Database } from '../../platform/database/store';
import type { PreparedAnswer } from '../../platform/http/prepared';
import { found } from '../../platform/http/refusal';
import { keyOf, prepareFor, type Routing, type SharedRoute } from '../../platform/http/routing';
import { seasons, type SeasonRow } from './tables';

const SEASONS_KEPT = 3;

type LoadSeason<Value> = (season: SeasonRow, outdated?: Value) => Promise<Value>;

const named = (all: SeasonRow[], id: string | undefined) =>
  found(
    all.filter((season) => (id ? season.id === id : season.state === 'current')),
    'season',
  );

/** Reads by season. They use the outer `db`, so none may be called inside a transaction. */
export function cacheBySeason(
  db: Database,
  derive: Derive,
  { servePrepared }: Pick<Routing<{ member: Member }>, 'servePrepared'>,
) {
  const kept = derive<SeasonRow[]>(['seasons', 'rules'], 1);

  /** Newest first. */
  const allSeasons = () => kept('', async () => db.select().from(seasons).orderBy(desc(seasons.sequence)));

  /** Only an admin sees the draft. */
  const seasonsSeenBy = async (member: Member) =>
    (await allSeasons()).filter(({ state }) => state !== 'draft' || permissionsOf(member).runLeague);

  /** The season with this id, or else the current one. */
  const seasonSeenBy = async (member: Member, id?: string) => named(await seasonsSeenBy(member), id);

  /** As `derive`, but what it keeps for a closed season outlasts every change to the current one. */
  function deriveBySeason<Value>(topics: readonly Topic[], max?: number) {
    const [ofOpen, ofClosed] = [derive<Value>(topics, max), derive<Value>(['seasons'], max)];
    return ({ id, state }: SeasonRow, key: string, load: LoadSeason<Value>) =>
      // The season is looked up again, since its rules may have changed since the caller did.
      (state === 'closed' ? ofClosed : ofOpen)(id + key, async (outdated) =>
        load(named(await allSeasons(), id), outdated),
      );
  }

  /** Keeps one large value for each of the few seasons last asked about. */
  function keepBySeason<Value>(topics: readonly Topic[], load: LoadSeason<Value>) {
    const cache = deriveBySeason<Value>(topics, SEASONS_KEPT);
    return (season: SeasonRow) => cache(season, '', load);
  }

  /** As `serveShared`, for a route that takes `?season=`. */
  function serveBySeason<R extends SharedRoute>(
    route: R,
    answer: (season: SeasonRow, input: ParsedInput<R>) => Promise<RouteAnswer<R>>,
  ) {
    const answers = deriveBySeason<PreparedAnswer>(route.follows);
    servePrepared(route, async (call) => {
      const { member, query } = call as unknown as { member: Member; query: z.infer<typeof InSeason> };
      return answers(await seasonSeenBy(member, query.season), keyOf(call), async (season) =>
        prepareFor(route, await answer(season, call)),
      );
    });
  }

  return { allSeasons, seasonsSeenBy, seasonSeenBy, deriveBySeason, keepBySeason, serveBySeason };
}

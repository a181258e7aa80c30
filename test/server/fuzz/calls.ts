import type { Route } from '@floodlit/league/api';
import { importTemplate, type ImportKind } from '@floodlit/league/imports';
import { DEFAULT_SCORING } from '@floodlit/league/seasons';
import fc from 'fast-check';
import { idsOf } from '../../support/touchline';
import { PASSWORD, SEASON, type seedSmallLeague } from '../support/league';
import { damaged, valuesFor, type Known } from './values';

export interface Scene {
  league: Awaited<ReturnType<typeof seedSmallLeague>>;
  matchIds: Record<'coming' | 'live' | 'ended' | 'spare' | 'closed' | 'draft', string>;
  seasonIds: Record<'closed' | 'current' | 'draft', string>;
  fantasyTeamId: string;
  refreshToken: string;
}

/** For records whose id the caller makes. There are few, so that later calls find what earlier ones made. */
export const MADE_IDS = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];

export const DRAFT_SEASON = '2027/28';

/** What a form might say that it showed: some true of most records, some out of date, and some nonsense. */
const SEEN = [
  {},
  { status: 'approved', streamUrl: null, calledOff: null, withdrawal: null },
  { status: 'scheduled', awardReason: null, admin: false },
  {
    name: 'Earlier',
    week: 77,
    minute: 77,
    points: 77,
    squadSize: 77,
    title: 'Earlier',
    scorer: true,
    at: '',
  },
  { kit: { length: 1e9 }, scoring: [[]], grants: { valueOf: 1 }, calledOff: { toString: null }, 'a\0b': 1 },
];

/** Real ids and the like, which take a call past the 404s. */
function knownAt(
  { method, path }: Route,
  { league, matchIds, seasonIds, fantasyTeamId, refreshToken }: Scene,
): Known {
  const [home, away] = [idsOf(league.home.squad), idsOf(league.away.squad)];
  const clubIds = idsOf([league.home, league.away]);
  const matchesFavouring = (likeliest: string) => [
    MADE_IDS[1],
    ...Array<string>(8).fill(likeliest),
    ...Object.values(matchIds),
  ];
  const { closed, current, draft } = seasonIds;
  const byName: [RegExp, unknown[]][] = [
    [/^seen /, SEEN],
    [/^\?season /, [current, current, current, draft, draft, closed]],
    [/^season /, ['2025/26', SEASON, DRAFT_SEASON, '2028/29']],
    [/^id .*seasons/, [draft, draft, current, closed]],
    [
      /^id .admin.matches.:id$/,
      matchesFavouring({ PUT: MADE_IDS[1], DELETE: matchIds.spare }[method] ?? matchIds.coming),
    ],
    [/^id .*matches.*(events|whistles|stoppages|substitutions|check-ins)/, matchesFavouring(matchIds.live)],
    [/^id .*matches.*(signoff|award|acceptance|lineups)/, matchesFavouring(matchIds.ended)],
    [/^id .*call-off/, [matchIds.coming, matchIds.coming, matchIds.live, matchIds.closed]],
    [
      /^matchIds \//,
      [[matchIds.coming], [matchIds.coming, matchIds.spare], [matchIds.coming, matchIds.draft]],
    ],
    [/^date .*nights/, ['2090-03-02', '2090-05-04']],
    [/^id .*matches/, matchesFavouring(matchIds.coming)],
    [/^id .*fantasy.teams/, [fantasyTeamId]],
    [/^week .fantasy.team$/, [3]],
    [/^version/, [1, 1, 2]],
    [/^(home|away)Goals/, [0, 0, 1]],
    [/^id .*clubs|^(home|away)Id|^clubIds item/, idsOf(league.clubs)],
    [/^\??clubId /, clubIds],
    // Not the callers' own accounts, or they would soon be locked out.
    [/^id .*members/, [home[4], away[1], league.pending.id, ...MADE_IDS]],
    [/^id .*(events|adjustments)|^(event|stoppage|sub|write)Id/, MADE_IDS],
    [/^(off|out|captain|viceCaptain)Id/, home.slice(1, 7)],
    [/^onId/, home.slice(7)],
    [/^inId/, away.slice(2)],
    [/^\??(id|\w+Id|memberIds item) /, [...home, away[1], league.rejected.id, league.admin.id]],
    [/^starters \//, [home.slice(0, 7), away.slice(0, 7)]],
    [/^bench \//, [home.slice(7), []]],
    [
      /^players \/fantasy/,
      [
        [...home, ...away.slice(0, 2)],
        [...home, ...away.slice(5, 7)],
      ],
    ],
    [/^(starters|bench) item/, home],
    [/^email/, [league.vice.email, league.pending.email, 'new@example.com']],
    [/^password/, [PASSWORD]],
    [/^code/, ['12345678']],
    [/^refreshToken/, [refreshToken]],
    [/^(name|reason|title|venue) /, ['Elm', 'Fir', 'Ashby']],
    [/^scoring /, [DEFAULT_SCORING]],
    [/^fantasyBudget/, [100]],
    [/^squadSize/, [11]],
    [/^shortName/, ['ELM']],
    [/^(primary|secondary)/, ['#12abEF']],
  ];
  return (field) => byName.find(([name]) => name.test(`${field} ${path}`))?.[1] ?? [];
}

// A URL can't hold half a surrogate pair, and only an object has parameters.
const inUrl = (values: unknown) =>
  Object.fromEntries(
    Object.entries(typeof values === 'object' ? (values ?? {}) : {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, Buffer.from(String(value)).toString()]),
  );

export function callsTo(route: Route, scene: Scene) {
  const { path, params, query, body, fileType } = route;
  const known = knownAt(route, scene);
  const file = () =>
    fileType === 'image/*' ? 'GIF89a' : importTemplate(path.split('/').at(-1) as ImportKind);
  const texts = fileType
    ? damaged(damaged(fc.constant(file())))
    : body && valuesFor(body, known).map((value) => JSON.stringify(value) ?? '');
  return fc.record({
    params: params ? valuesFor(params, known).map(inUrl) : fc.constant(undefined),
    query: query ? valuesFor(query, (field) => known(`?${field}`)).map(inUrl) : fc.constant(undefined),
    body: texts ? damaged(texts) : fc.constant(undefined),
  });
}

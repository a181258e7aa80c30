import type { Login } from '@floodlit/dev/sign-in';

/** The name of a control or a pattern for it; or a file to choose, and words that show it has been read. */
export type Tap = string | RegExp | { csv: string[]; until: string };

export interface Entry {
  /** `:live`, `:club` and the like stand for the ids in leagues.ts. */
  path: string;
  /** Its tabs and sheets, in order. Each starts where the last ended, with any sheet closed. */
  views?: Record<string, Tap[]>;
  /** Undoes what the views left unsaved. */
  leave?: Tap[];
  /** It waits for no read, so it is never loading, empty or in error. */
  isStatic?: true;
  /** Its address is read only at launch. */
  relaunches?: true;
}

export interface Group {
  login: Login | null;
  /** One of leagues.ts, in place of a match day that goes to plan. */
  league?: 'quietDay' | 'upsets' | 'badNight';
  /** By the name that the app or the console registers, and after a hyphen any variant. */
  screens: Record<string, Entry>;
}

export const isConsole = ({ screens }: Group) =>
  Object.values(screens).some(({ path }) => path.startsWith('/console'));

const as = (login: Group['login'], screens: Group['screens']): Group => ({ login, screens });
const inLeague = (league: Group['league'], group: Group): Group => ({ ...group, league });
const SHIRT = /, Midfielder/;
const CAPTAIN = /Asha Jarvis/;
const FORMER_PLAYER = /Asha Ito/;

export const GROUPS: Record<string, Group> = {
  entrance: as(null, {
    SignIn: {
      path: '/app/',
      isStatic: true,
      views: {
        refused: ['Sign in'],
        privacy: ['Privacy policy'],
        firstTime: ['First time here?'],
        RequestCode: ['Back', 'Forgot password?'],
        NewPassword: ['E-mail', 'Send code'],
      },
    },
    PasswordLink: { path: '/app/set-password#email=jo@example.com&code=0', isStatic: true, relaunches: true },
  }),
  pending: as('pending', {
    Pending: { path: '/app/', isStatic: true, views: { erase: ['Erase my account'] } },
  }),
  rejected: as('rejected', { 'Pending-rejected': { path: '/app/', isStatic: true } }),
  live: as('captain', {
    Home: { path: '/app/', views: { account: ['Your account'] } },
    Match: { path: '/app/match/:live', views: { goal: [/assist/i], lineups: ['Lineups'], table: ['Table'] } },
    'Match-next': { path: '/app/match/:next', views: { replied: [/^In$/], lineups: ['Lineups'] } },
    'Match-played': { path: '/app/match/:played', views: { lineups: ['Lineups'] } },
  }),
  quietDay: inLeague(
    'quietDay',
    as('member', {
      'Home-quiet': { path: '/app/', views: { alerts: ['Turn on all six'] } },
      'Fantasy-double': {
        path: '/app/fantasy',
        views: { spent: [/^Wildcard/], player: [/triple captain,/] },
      },
    }),
  ),
  league: as('member', {
    Fixtures: { path: '/app/fixtures', views: { weeks: [/^Week 8/], results: ['Results'] } },
    Table: { path: '/app/table', views: { live: ['As it stands'], difficulty: ['Difficulty'] } },
    Club: { path: '/app/club/:club', views: { fixtures: ['Fixtures'], results: ['Results'] } },
  }),
  people: as('member', {
    Player: { path: '/app/player/:player' },
    Leaderboards: { path: '/app/leaderboards' },
    Directory: { path: '/app/directory', views: { filters: ['Filters'] } },
  }),
  seasons: as('member', {
    'Table-closed': { path: '/app/table?season=:closed', views: { seasons: [/^Season /] } },
    'Fixtures-closed': { path: '/app/fixtures?season=:closed' },
    'Club-closed': { path: '/app/club/:club?season=:closed' },
    'Match-closed': { path: '/app/match/:oldMatch' },
    'Leaderboards-closed': { path: '/app/leaderboards?season=:closed' },
    'Fantasy-closed': { path: '/app/fantasy?season=:closed', views: { manager: [/^1st/] } },
    'Player-left': { path: '/app/player/:leaver' },
    Honours: { path: '/app/honours' },
  }),
  upsets: inLeague(
    'upsets',
    as('captain', {
      'Home-gap': { path: '/app/' },
      'TeamAdmin-gap': { path: '/app/team' },
      'LineupBuilder-gap': { path: '/app/team/:next/lineup' },
      'Match-gap': { path: '/app/match/:next', views: { lineups: ['Lineups'] } },
      'Match-cancelled': { path: '/app/match/:later' },
      'Fixtures-void': { path: '/app/fixtures', views: { played: ['Previous week'] } },
      'Table-notes': { path: '/app/table' },
    }),
  ),
  notices: inLeague(
    'upsets',
    as('captain', {
      'Home-pinned': { path: '/app/' },
      'Notices-unread': { path: '/app/notices' },
      Notice: { path: '/app/notices/:announcement' },
    }),
  ),
  badNight: inLeague(
    'badNight',
    as('captain', {
      'Home-stopped': { path: '/app/' },
      'Match-stopped': { path: '/app/match/:live' },
      'Match-awaiting': { path: '/app/match/:awaiting' },
      'Match-abandoned': { path: '/app/match/:abandoned', views: { replay: ['See the replay'] } },
      'Match-unplayed': { path: '/app/match/:unplayed' },
      'Match-awarded': { path: '/app/match/:played' },
      'Fixtures-off': {
        path: '/app/fixtures',
        views: { moved: ['Next week'], arrived: ['Next week'], walkover: ['Results'] },
      },
      'Club-off': { path: '/app/club/:club', views: { results: ['Results'] } },
      'TeamAdmin-stopped': { path: '/app/team', views: { later: [/Week 11 ·/] } },
      'Availability-moved': { path: '/app/team/:next/availability' },
      'LiveBench-stopped': { path: '/app/team/:live/bench' },
    }),
  ),
  unregistered: inLeague('upsets', as('member', { 'Pending-renew': { path: '/app/', isStatic: true } })),
  nonPlaying: as('admin', { 'Pass-none': { path: '/app/pass', isStatic: true } }),
  membership: as('captain', {
    More: { path: '/app/more', isStatic: true },
    Pass: { path: '/app/pass', isStatic: true },
    Events: { path: '/app/events' },
    Notices: { path: '/app/notices' },
    'Notice-gone': { path: '/app/notices/:live' },
    Emails: { path: '/app/settings/emails' },
    Settings: {
      path: '/app/settings',
      views: { calendar: ['Add to your calendar'], 'calendar-off': ['Turn off calendar'] },
    },
  }),
  team: as('captain', {
    TeamAdmin: { path: '/app/team' },
    Availability: {
      path: '/app/team/:next/availability',
      views: {
        filled: [/^Fill \d+ from replies/],
        note: [/Marsh.*: Injured/, /Marsh.*: Add note/],
        leaving: ['Back'],
      },
      leave: ['Back', 'Discard'],
    },
    LineupBuilder: { path: '/app/team/:next/lineup' },
    'LineupBuilder-locked': { path: '/app/team/:live/lineup' },
    LiveBench: {
      path: '/app/team/:live/bench',
      views: { arrivals: ['Check in'], swapped: [/Forward, .*on the pitch/, /woman, on the bench/] },
      leave: ['Undo the last swap'],
    },
    'LiveBench-early': { path: '/app/team/:next/bench' },
    'LiveBench-over': { path: '/app/team/:played/bench' },
    ResultSignoff: {
      path: '/app/team/:played/signoff',
      views: { note: ['Confirm with a note'], dispute: ['Dispute result'] },
    },
  }),
  fantasy: as('member', {
    Fantasy: {
      path: '/app/fantasy',
      views: {
        player: [SHIRT],
        chip: [/^Wildcard/],
        captain: [/^(Change )?captain$/i],
        rename: [/^Rename team/],
        points: ['Points'],
        breakdown: [SHIRT],
        market: ['Market'],
        filters: ['Filters'],
        standings: ['Standings'],
        week: ['By week'],
        club: ['My club'],
      },
    },
    FantasyTransfers: {
      path: '/app/fantasy/transfers',
      views: {
        player: [SHIRT],
        market: [SHIRT, /^Transfer out/],
        review: [/^Add /, /^Review/],
        reset: ['Reset'],
      },
      leave: ['Reset', 'Drop changes'],
    },
    'Fantasy-draft': {
      path: '/app/fantasy',
      views: {
        short: [/, Goalkeeper/, /^Transfer out/, 'Filters', 'Forward', /^Show \d/],
        waiting: [/^Add /, 'Back', 'Standings', 'Squad'],
      },
      leave: [/^Transfers/, 'Reset', 'Drop changes'],
    },
    FantasyPlayer: { path: '/app/fantasy/player/:player' },
    FantasyManager: { path: '/app/fantasy/team/:manager' },
    FantasyWeek: { path: '/app/fantasy/week/7' },
    FantasyHistory: { path: '/app/fantasy/history' },
    FantasyRules: { path: '/app/fantasy/rules', isStatic: true },
  }),
  newcomer: as('vice', {
    'Fantasy-welcome': {
      path: '/app/fantasy',
      views: {
        picking: ['Pick your team'],
        captain: ['Add 11 players', /^Price/, ...Array<Tap>(11).fill(/^Add /), 'Choose a captain'],
        entry: ['Choose a captain', /, /, 'Save captains', 'Review team'],
        autoPicked: ['Reset', 'Drop changes', 'Auto-pick'],
      },
    },
  }),
  consoleEntrance: as(null, {
    Entrance: { path: '/console/', isStatic: true, views: { reset: ['Set or reset your password'] } },
    PasswordLinkForm: {
      path: '/console/set-password#email=jo@example.com&code=0',
      isStatic: true,
      relaunches: true,
    },
  }),
  desk: as('admin', {
    DeskPage: {
      path: '/console/',
      views: {
        goal: [/^Goal /],
        event: ['Add event'],
        whistle: ['Half-time'],
        stop: ['Stop play'],
        abandon: ['Stop play', 'Abandon the match'],
        undo: ['Undo'],
      },
    },
    MatchesPage: {
      path: '/console/matches',
      views: { postpone: ['Postpone all'], move: ['Move all'], add: ['Add a match'] },
    },
    MailPage: { path: '/console/league/mail' },
    MatchPage: {
      path: '/console/matches/:played',
      views: {
        correct: [/Goal|assist/i],
        whistle: [/Kick-off/],
        accept: [/^Accept the recorded/],
        award: [/^Award a score/],
        lineup: [/^Larkhill.*(start|bench)/],
        history: [/^History/],
      },
    },
    'MatchPage-next': {
      path: '/console/matches/:next',
      views: {
        stream: [/^Stream link/],
        move: [/^Move this match/],
        postpone: [/^Postpone/],
        cancel: [/^Cancel this match/],
        walkover: [/^Walkover/],
        slots: [/^Swap slots/],
        sides: [/^Swap home/],
        delete: [/^Delete this match/],
        availability: [/^Availability/],
        lineup: [/Enter the lineup/],
      },
    },
    InboxPage: { path: '/console/inbox', views: { reject: [/^Reject /] } },
  }),
  scorer: as('scorer', {
    ScorerMatchesPage: { path: '/console/matches' },
    'MatchPage-scorer': { path: '/console/matches/:played' },
    ScorerAccountPage: { path: '/console/account', isStatic: true },
  }),
  office: as('admin', {
    LeaguePage: {
      path: '/console/league',
      views: {
        rules: [/^Rules/],
        photos: [/^Upload photos/],
        invite: [/^Invitations/],
        name: [/^Name/],
        logo: [/^Logo/],
        arenas: [/^Arenas/],
        address: [/^Address/],
        privacy: [/^Privacy/],
      },
      isStatic: true,
    },
    MembersPage: {
      path: '/console/league/members',
      views: {
        add: ['Add a member'],
        menu: [CAPTAIN],
        edit: [CAPTAIN, /^Edit/],
        photo: [CAPTAIN, /^Photo/],
        transfer: [CAPTAIN, /^Transfer/],
        grants: [CAPTAIN, /^Grants/],
        leave: [CAPTAIN, /^Leave/],
        bans: [CAPTAIN, /^Bans/],
        data: [CAPTAIN, /^Download their/],
        erase: [CAPTAIN, /^Erase/],
        renew: [FORMER_PLAYER, /^Renew/],
      },
    },
    ClubsPage: {
      path: '/console/league/clubs',
      views: { edit: [/Larkhill/, /^Edit/], crest: [/Larkhill/, /^Crest/], crests: [/^Upload crests/] },
    },
    SeasonsPage: { path: '/console/league/seasons', views: { prepare: [/^Prepare/] } },
    AnnouncementsPage: { path: '/console/league/announcements' },
    EventsPage: {
      path: '/console/league/events',
      views: { guests: [/going/], edit: [/^Edit /], cancel: [/^Edit /, 'Call off this event'] },
    },
    ImportPage: {
      path: '/console/league/import?kind=members',
      isStatic: true,
      views: {
        questions: [
          {
            csv: [
              'Timestamp,Name,Email,Gender,Team,Position',
              '1,Jo Reid,jo.reid@example.org,F,Larkhil,Winger',
              '2,Total',
            ],
            until: '2 questions',
          },
        ],
        fix: ['Fix row 3'],
        columns: ['Change the columns'],
      },
    },
    ExportPage: { path: '/console/league/export', isStatic: true },
  }),
  records: inLeague(
    'upsets',
    as('admin', {
      TablePage: {
        path: '/console/league/table',
        views: {
          menu: [/^Larkhill/],
          withdraw: [/^Larkhill/, /^Withdraw/],
          undo: [/Withdrawn$/, /^Undo/],
          adjustment: [/banned player/],
          delete: [/banned player/, 'Delete'],
        },
      },
      'AnnouncementsPage-sent': {
        path: '/console/league/announcements',
        views: {
          write: ['Write an announcement'],
          edit: [/^Edit /],
          unpin: [/^Unpin /],
          withdraw: [/^Withdraw /],
        },
      },
      BansPage: { path: '/console/league/bans', views: { add: ['Add a ban'], edit: [/referee/] } },
      'MatchesPage-cancelled': { path: '/console/matches?week=10' },
      'MatchPage-cancelled': { path: '/console/matches/:later', views: { history: [/^History/] } },
      'MatchPage-abandoned': {
        path: '/console/matches/:abandoned',
        views: { back: [/^Put back on/] },
      },
      'MatchPage-replay': { path: '/console/matches/:replay', views: { date: [/^Give it a date/] } },
      'MatchesPage-unfinished': { path: '/console/matches?week=8' },
      'InboxPage-unfinished': { path: '/console/inbox' },
      HistoryPage: { path: '/console/league/history' },
      'SeasonPage-closed': { path: '/console/seasons/:closed/league', views: { rules: [/^Rules/] } },
      'TablePage-closed': { path: '/console/seasons/:closed/league/table' },
      'MatchPage-closed': { path: '/console/matches/:oldMatch', views: { lineup: [/starters/] } },
    }),
  ),
  draft: inLeague(
    'upsets',
    as('admin', {
      SeasonPage: { path: '/console/seasons/:draft/league', views: { discard: ['Discard the draft'] } },
      ReturningPage: {
        path: '/console/seasons/:draft/league/returning',
        views: { squad: [/^Larkhill/], leave: [/^Larkhill/, 'Leave this club out'], former: [/Last in/] },
      },
      GeneratePage: {
        path: '/console/seasons/:draft/matches/generate',
        views: {
          programme: ['Preview fixtures', /^Week 2 /],
          fairness: ['Shuffle'],
          wishes: ['Edit', 'Add a week off', 'Add a wish'],
        },
      },
      'GeneratePage-underWay': { path: '/console/matches/generate' },
      OpeningPage: { path: '/console/seasons/:draft/league/opening' },
    }),
  ),
};

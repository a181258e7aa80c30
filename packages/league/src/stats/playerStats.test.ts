import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inMatchOrder, isGoal, scoreOf, sendingsOff, Stage } from '../matches';
import { aMatch, anEvent, anyEvents, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { appearancesIn, playerStatsIn, totalsOf } from '.';

const players = [
  ['ana', 'GK', 'starter'],
  ['ben', 'DEF', 'starter'],
  ['cleo', 'MID', 'starter'],
  ['dev', 'DEF', 'bench'],
  ['eve', 'GK', 'bench'],
  ['late', 'MID', null],
  ['visitor', 'DEF', null, 'away'],
].map(([memberId, position, place, clubId = 'home']) => ({ memberId, position, place, clubId }));

function play(events, fields = {}, substitutions = []) {
  const match = aMatch({ events, ...scoreOf(aMatch(), events), ...fields });
  return { match, players, substitutions, statsByPlayer: playerStatsIn({ match, players, substitutions }) };
}
const who = ({ statsByPlayer }, flag) =>
  [...statsByPlayer.values()].filter((stats) => stats[flag]).map(({ playerId }) => playerId);

describe("a player's record of a match", () => {
  it('is an appearance for starting, coming on or being named in an event', () => {
    expect(who(play([]), 'appeared')).toEqual(['ana', 'ben', 'cleo']);
    const played = play([anEvent(3, { playerId: 'ana', assistId: 'late' })], {}, [
      { clubId: 'home', onId: 'dev' },
    ]);
    expect(who(played, 'appeared')).toEqual(['ana', 'ben', 'cleo', 'dev', 'late']);
  });

  it('has a clean sheet only for a keeper or defender who started, with no goal against recorded or awarded', () => {
    const conceded = [anEvent(9, { clubId: 'away' })];
    expect(who(play([anEvent(3)], {}, [{ clubId: 'home', onId: 'dev' }]), 'cleanSheet')).toEqual([
      'ana',
      'ben',
    ]);
    expect(who(play(conceded), 'cleanSheet')).toEqual([]);
    expect(who(play(conceded, { awayGoals: 0, awardReason: 'Ineligible player' }), 'cleanSheet')).toEqual([]);
    expect(who(play([], { awayGoals: 3, awardReason: 'Ineligible player' }), 'cleanSheet')).not.toContain(
      'ana',
    );
  });

  it("counts an own goal apart from goals, and for the player's own club", () => {
    const { statsByPlayer } = play([anEvent(5, { type: 'own_goal', clubId: 'home', playerId: 'visitor' })]);
    expect(statsByPlayer.get('visitor')).toMatchObject({
      clubId: 'away',
      goals: 0,
      ownGoals: 1,
      appeared: true,
    });
  });

  it('counts a second yellow as the red', () => {
    const { statsByPlayer } = play(
      [5, 9].map((minute) => anEvent(minute, { type: 'yellow', playerId: 'ben' })),
    );
    expect(statsByPlayer.get('ben')).toMatchObject({ yellows: 1, red: true });
  });

  it('is given to nobody in a walkover, though a lineup was in', () => {
    expect(play([], { status: 'signed', actualKickoff: null, homeGoals: 3 }).statsByPlayer.size).toBe(0);
  });

  it('accounts for every goal with a name, and every sending-off', () => {
    fc.assert(
      fc.property(anyEvents.map(inMatchOrder), (events) => {
        const played = play(events);
        const credited = [...played.statsByPlayer.values()].reduce(
          (sum, { goals, ownGoals }) => sum + goals + ownGoals,
          0,
        );
        const unnamed = events.filter((event) => isGoal(event) && !event.playerId).length;
        expect(credited + unnamed).toBe(played.match.homeGoals + played.match.awayGoals);
        expect(who(played, 'red').sort()).toEqual([...sendingsOff(events).keys()].sort());
      }),
      SEEDED,
    );
  });
});

it("a season's record holds the signed matches only, newest first, and its totals are their events", () => {
  const anySeason = fc.uniqueArray(
    fc.record({
      day: fc.nat(200),
      status: fc.constantFrom(...Stage.options, 'signed', 'signed'),
      events: anyEvents.map(inMatchOrder),
    }),
    { selector: ({ day }) => day, maxLength: 6 },
  );
  fc.assert(
    fc.property(anySeason, (season) => {
      const played = season.map(({ day, status, events }) =>
        play(events, { id: day, status, actualKickoff: isoAfter(day * 1440) }),
      );
      const record = appearancesIn(played);
      const signed = season.filter(({ status }) => status === 'signed');
      const own = record.get('cleo') ?? [];
      expect(own.map(({ matchId }) => matchId)).toEqual(signed.map(({ day }) => day).sort((a, b) => b - a));
      expect(totalsOf(own)).toMatchObject({
        appearances: signed.length,
        goals: signed
          .flatMap(({ events }) => events)
          .filter(({ type, playerId }) => type === 'goal' && playerId === 'cleo').length,
        cleanSheets: 0,
      });
      expect(record.has('eve')).toBe(false);
    }),
    SEEDED,
  );
});

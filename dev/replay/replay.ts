import type { Api } from '@floodlit/client/http';
import { matchRoutes, type Arena, type Snapshot } from '@floodlit/league/matches';
import { chunk } from 'es-toolkit';
import { bringForward, nextFixture } from '../match-day/programme';
import { castEvents } from './casting';
import { playOut } from './play';
import type { Recording } from './recordings';
import type { Spectator } from './spectator';

/** The match that a still stand-in has just kicked off in this arena, and after that its next fixture. */
async function kickOffIn(admin: Api, arena: Arena) {
  const underWay = (await admin.call(matchRoutes.matchday)).live.find((match) => match.arena === arena);
  if (underWay) return underWay;
  const fixture = await nextFixture(admin, arena);
  if (!fixture) throw new Error(`Arena ${arena} has no fixture left.`);
  return bringForward(admin, fixture, new Date());
}

/** Plays recordings onto a still stand-in's fixtures, two at a time, and yields what the spectator saw of each. */
export async function* replay(recordings: Recording[], admin: Api, spectator: Spectator, minuteMs = 0) {
  async function perform(recording: Recording, match: Snapshot) {
    const { home, away, halftimeMinute } = recording;
    try {
      const events = await castEvents(admin, match, recording);
      const judge = await spectator.follow(match);
      const ended = await playOut(admin, match, { events, halftimeMinute, minuteMs });
      return { recording, ...(await judge(ended, recording, events)) };
    } catch (cause) {
      throw new Error(`${home} v ${away} can't be played. ${String(cause)}`, { cause });
    }
  }

  for (const pair of chunk(recordings, 2)) {
    const kickedOff = [];
    // In turn, so that no club is drawn for both arenas.
    for (const [index, recording] of pair.entries()) {
      kickedOff.push({ recording, match: await kickOffIn(admin, index === 0 ? 'A' : 'B') });
    }
    yield* await Promise.all(kickedOff.map(({ recording, match }) => perform(recording, match)));
  }
}

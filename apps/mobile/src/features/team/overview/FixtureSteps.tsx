import { currentStoppage, isInPlay, matchRoutes } from '@floodlit/league/matches';
import { teamRoutes, type Preparation } from '@floodlit/league/team';
import { useEffect } from 'react';
import {
  ClockPill,
  FaceOff,
  KickoffTime,
  KitGradient,
  Scoreline,
  useMatchLink,
  useOpponents,
} from '@/shared/football';
import { CAPTAIN_TASKS } from '@/shared/football/captainTasks';
import { Card, SectionHeading, Touchable } from '@/shared/ui';
import { prefetchRead, useArenaName, useNewest } from '@/state';
import { useOpenTask } from '../useOpenTask';
import { StatusRow } from './StatusRow';
import { stepsOf } from './steps';

/** A match in play or to come, and how far the club has got with each step of it. */
export function FixtureSteps({ fixture }: { fixture: Preparation }) {
  const arenaName = useArenaName();
  const match = useNewest(fixture.match);
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const open = useOpenTask(match);
  const isToCome = match.status === 'scheduled';

  // So that each step opens at once, and still opens if the signal goes.
  useEffect(() => {
    const params = { id: match.id };
    prefetchRead(teamRoutes.dugout, { params });
    prefetchRead(matchRoutes.one, { params });
  }, [match.id]);

  return (
    <>
      <SectionHeading
        title={isToCome ? 'Next match' : currentStoppage(match) ? 'Play stopped' : 'In play'}
        aside={`Week ${match.week} · ${arenaName(match.arena)}`}
      />
      <Card highlighted={!isToCome}>
        <Touchable {...link}>
          <KitGradient clubs={clubs} className="pb-3 pt-4">
            <FaceOff clubs={clubs} crestSize={52} below={isInPlay(match) && <ClockPill match={match} />}>
              {isToCome || match.calledOff ? (
                <KickoffTime match={match} />
              ) : (
                <Scoreline match={match} clubs={clubs} />
              )}
            </FaceOff>
          </KitGradient>
        </Touchable>
        {stepsOf(fixture).map(({ task, title, detail, badge }) => (
          <StatusRow
            key={task}
            divided
            icon={CAPTAIN_TASKS[task].icon}
            tone={badge?.tone ?? 'secondary'}
            title={title}
            detail={detail}
            badge={badge}
            onPress={() => open(task)}
          />
        ))}
      </Card>
    </>
  );
}

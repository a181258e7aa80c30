import type { Match } from '@floodlit/league/matches';
import { useState } from 'react';
import { Crest } from '@/shared/football';
import { CAPTAIN_TASKS } from '@/shared/football/captainTasks';
import { Sheet } from '@/shared/sheet';
import { Button, Card, SectionHeading } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useFixtureWords } from '../useFixtureWords';
import { useOpenTask } from '../useOpenTask';
import { StatusRow } from './StatusRow';

const SHOWN_AT_FIRST = 3;
const TASKS = ['availability', 'lineup'] as const;

function LaterRow({ match, divided }: { match: Match; divided: boolean }) {
  const [isAsking, setIsAsking] = useState(false);
  const { opponent, versus, when } = useFixtureWords(match);
  const open = useOpenTask(match);

  function choose(task: (typeof TASKS)[number]) {
    setIsAsking(false);
    open(task);
  }

  return (
    <>
      <StatusRow
        divided={divided}
        leading={<Crest club={opponent} size={40} />}
        title={versus}
        detail={`Week ${match.week} · ${when}`}
        onPress={() => setIsAsking(true)}
      />
      <Sheet open={isAsking} title={`Week ${match.week} ${versus}`} onClose={() => setIsAsking(false)}>
        <Card>
          {TASKS.map((task, index) => (
            <ListRow
              key={task}
              icon={CAPTAIN_TASKS[task].icon}
              title={CAPTAIN_TASKS[task].call}
              divided={index > 0}
              onPress={() => choose(task)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

/** The matches after the next, each of which can be prepared already. */
export function LaterMatches({ matches }: { matches: Match[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? matches : matches.slice(0, SHOWN_AT_FIRST);
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeading title="Later matches" />
      <Card>
        {shown.map((match, index) => (
          <LaterRow key={match.id} match={match} divided={index > 0} />
        ))}
      </Card>
      {shown.length < matches.length && (
        <Button kind="secondary" label={`Show all ${matches.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

import { isRefusedWith } from '@floodlit/client/http';
import { MATCH_STATES } from '@floodlit/client/wording';
import type { CalledOff, Snapshot } from '@floodlit/league/matches';
import { teamRoutes, type Dugout } from '@floodlit/league/team';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useMatchState, useOpen, useWithClubs } from '@/shared/football';
import { Header, Screen } from '@/shared/frame';
import type { FrameProps } from '@/shared/frame/Frame';
import { UnsavedChangesListener } from '@/shared/sheet/LeaveGuard';
import { Button, Callout, EmptyState, QueryView } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { refetchOpenReads, useMatch, useRead } from '@/state';
import { useWithQueued } from './availability/queue';
import { useFixtureWords } from './useFixtureWords';

export interface DugoutProps {
  match: Snapshot;
  dugout: Dugout;
}

export interface DugoutViewProps extends DugoutProps {
  /** For the view's Screen. */
  frame: FrameProps;
}

function FixtureHeader({ title, match }: { title: string; match: Snapshot }) {
  const { versus, when } = useFixtureWords(match, useIsNarrow() ? 'shortName' : 'name');
  const state = useMatchState(match);
  const standing = state === 'notPlayed' || state === 'awaitingResult' ? MATCH_STATES[state].label : when;
  return <Header back title={title} subtitle={`Week ${match.week} · ${versus} · ${standing}`} />;
}

function MatchIsOff({ id, kind, reason }: CalledOff & { id: string }) {
  const open = useOpen();
  return (
    <EmptyState
      icon="calendar-outline"
      tone="secondary"
      title={MATCH_STATES[kind].label}
      message={reason}
      action={<Button kind="secondary" label="See the match" onPress={() => open.match(id)} />}
    />
  );
}

/** A screen about the club's part in one match. It shows `View` once the match and the club's records are at hand. */
export function dugoutScreen(title: string, skeleton: ReactNode, View: ComponentType<DugoutViewProps>) {
  return function DugoutScreen({ route }: { route: { params: { id: string } } }) {
    const match = useMatch(route.params.id);
    const dugout = useWithClubs(
      useRead(teamRoutes.dugout, { params: { id: route.params.id.toLowerCase() } }),
    );
    const records = useWithQueued(dugout.data);
    const [hadChanges, setHadChanges] = useState(false);
    const withoutView = {
      header: <Header back compact title={title} />,
      footer: hadChanges && <Callout message="The changes that you were making here weren't saved." />,
    };
    const calledOff = match.listed?.calledOff;
    if (calledOff) {
      return (
        <Screen {...withoutView}>
          <MatchIsOff id={route.params.id} {...calledOff} />
        </Screen>
      );
    }
    if (match.data && records) {
      const frame = {
        header: <FixtureHeader title={title} match={match.data} />,
        onRefresh: refetchOpenReads,
      };
      return (
        <UnsavedChangesListener value={setHadChanges}>
          <View key={match.data.id} match={match.data} dugout={records} frame={frame} />
        </UnsavedChangesListener>
      );
    }

    const isDeleted = isRefusedWith(match.error, 404);
    const error = isDeleted ? match.error : (dugout.error ?? match.error);
    return (
      <Screen {...withoutView}>
        {!isDeleted && isRefusedWith(error, 400, 403, 404) ? (
          <EmptyState
            icon="lock-closed-outline"
            title="Not your match to run"
            message="Only a captain or vice-captain can open this, and only for their own club's matches."
          />
        ) : (
          <QueryView query={{ data: undefined, error, refetch: refetchOpenReads }} skeleton={skeleton}>
            {() => null}
          </QueryView>
        )}
      </Screen>
    );
  };
}

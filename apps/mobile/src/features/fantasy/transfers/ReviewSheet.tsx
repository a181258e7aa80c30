import { counted } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { useState } from 'react';
import { View } from 'react-native';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { Button, Callout } from '@/shared/ui';
import { changeTeam, type OpenTeam } from '../data/game';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { allowanceFigure, bankFigure, costFigure } from '../parts/figures';
import { FigureStrip } from '../parts/FigureStrip';
import type { SheetControl } from '../parts/useSheet';
import { Setback } from './DraftWarnings';
import { TransferLines } from './TransferLines';

const POSTS = [
  ['captainId', 'captain'],
  ['viceCaptainId', 'vice-captain'],
] as const;

interface Reviewed {
  team: OpenTeam;
  draft: Drafting;
}

function Changes({ team, draft }: Reviewed) {
  const { transfers, bankTenths, cost, priceOf } = draft;
  const { footballerOf } = useRoster();
  const sideOf = (id: string) => ({ footballer: footballerOf(id), price: priceOf(id) });
  const appointments = POSTS.flatMap(([post, title]) => {
    const id = draft[post];
    if (id === team[post]) return [];
    return id ? `${footballerOf(id).name} becomes your ${title}.` : `You will have no ${title}.`;
  });
  return (
    <>
      {transfers.map(({ outId, inId }, index) => (
        <View key={outId} className={index > 0 ? 'border-t border-raised pt-3' : undefined}>
          <TransferLines sold={sideOf(outId)} bought={sideOf(inId)} />
        </View>
      ))}
      <FigureStrip
        className="rounded-2xl bg-page"
        figures={[bankFigure(bankTenths, 'New bank'), allowanceFigure(team), costFigure(cost)]}
      />
      {appointments.length > 0 && (
        <Callout tone="lime" icon="ribbon-outline" message={appointments.join(' ')} />
      )}
    </>
  );
}

interface Props extends SheetControl, Reviewed {
  /** Why what was on screen when the sheet opened no longer holds. */
  outdated: string | null;
  onSaved: () => void;
}

export function ReviewSheet({ team, draft, outdated, onSaved, ...control }: Props) {
  const [lastSent, setLastSent] = useState<Reviewed>();
  const confirm = useAction(async () => {
    const { transfers, captainId, viceCaptainId } = draft;
    setLastSent({ team, draft });
    await draft.confirm(() =>
      changeTeam(team, { transfers, captainId: captainId ?? team.captainId, viceCaptainId }, 'Transfers'),
    );
    onSaved();
  }, control);
  // Keeps showing what was sent, since the saved team can arrive while the sheet is still open.
  const sent = confirm.busy || confirm.done ? lastSent : undefined;
  const shown = sent ?? (outdated || draft.problem ? undefined : { team, draft });
  return (
    <Sheet
      title={`Transfers for week ${team.week}`}
      action={
        shown && (
          <Button
            label={shown.draft.cost > 0 ? `Confirm, ${counted(-shown.draft.cost, 'pt')}` : 'Confirm'}
            busy={sent !== undefined}
            onPress={confirm.run}
          />
        )
      }
      {...control}
    >
      {shown ? <Changes {...shown} /> : <Setback draft={draft} outdated={outdated} />}
      {shown && <SaveStatus failure={confirm.failure} />}
    </Sheet>
  );
}

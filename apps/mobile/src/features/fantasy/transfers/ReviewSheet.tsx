import { View } from 'react-native';
import { SaveNotice } from '@/shared/SaveNotice';
import { Sheet } from '@/shared/sheet';
import { Button, Notice } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { changeTeam, type OpenTeam } from '../data/game';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { allowanceFigure, bankFigure, costFigure } from '../parts/figures';
import { FigureStrip } from '../parts/FigureStrip';
import type { SheetControl } from '../parts/useSheet';
import { counted } from '../wording';
import { Swap } from './Swap';

interface Props extends SheetControl {
  team: OpenTeam;
  draft: Drafting;
  onSaved: () => void;
}

export function ReviewSheet({ team, draft, onSaved, ...control }: Props) {
  const { transfers, bankTenths, cost, priceOf } = draft;
  const { footballerOf } = useRoster();
  const captainId = draft.captainId ?? team.captainId;
  const confirm = useAction(
    () => changeTeam(team, { transfers, captainId }, 'Transfers').then(onSaved),
    control,
  );
  const sideOf = (id: string) => ({ footballer: footballerOf(id), price: priceOf(id) });
  return (
    <Sheet
      title={`Transfers for week ${team.week}`}
      action={
        <Button
          label={cost > 0 ? `Confirm, ${counted(-cost, 'pt')}` : 'Confirm'}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      }
      {...control}
    >
      {transfers.map(({ outId, inId }, index) => (
        <View key={outId} className={index > 0 ? 'border-t border-raised pt-3' : undefined}>
          <Swap sold={sideOf(outId)} bought={sideOf(inId)} />
        </View>
      ))}
      <FigureStrip
        className="rounded-2xl bg-page"
        figures={[bankFigure(bankTenths, 'New bank'), allowanceFigure(team), costFigure(cost)]}
      />
      {captainId !== team.captainId && (
        <Notice
          tone="lime"
          icon="ribbon-outline"
          message={`${footballerOf(captainId).name} becomes your captain.`}
        />
      )}
      <SaveNotice failure={confirm.failure} />
    </Sheet>
  );
}

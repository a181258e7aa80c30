import { counted } from '@floodlit/client/wording';
import { fantasyRoutes, transferCount, type FantasyTeam } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { Card, Callout, Pill } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useRead } from '@/state';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { LapseWarning } from '../transfers/DraftWarnings';

function Unconfirmed({ draft: { outIds, inIds, cost } }: { draft: Drafting }) {
  const navigation = useNavigation();
  const { footballerOf } = useRoster();
  const title = `${counted(transferCount({ outIds, inIds }), 'transfer')} to confirm`;
  const moves = Object.entries({ Out: outIds, In: inIds })
    .filter(([, ids]) => ids.length > 0)
    .map(([way, ids]) => `${way}: ${ids.map((id) => footballerOf(id).name).join(', ')}`);
  const price = cost > 0 && counted(-cost, 'pt');
  return (
    <Card highlighted>
      <ListRow
        icon="swap-horizontal-outline"
        title={title}
        detail={moves.join('\n')}
        label={[title, ...moves, price].filter(Boolean).join('. ')}
        trailing={price && <Pill tone="redText" label={price} />}
        onPress={() => navigation.navigate('FantasyTransfers')}
      />
    </Card>
  );
}

/** What the pitch doesn't show: transfers yet to be confirmed, and the cost of those that have been. */
export function Waiting({ team, draft }: { team: FantasyTeam; draft: Drafting }) {
  const made =
    useRead(fantasyRoutes.transfers).data?.transfers.filter(({ week }) => week === team.week) ?? [];
  const cost = made.reduce((sum, transfer) => sum + transfer.cost, 0);
  return (
    <>
      <LapseWarning draft={draft} />
      {draft.isStarted && <Unconfirmed draft={draft} />}
      {cost > 0 && (
        <Callout
          tone="yellow"
          icon="receipt-outline"
          message={`${counted(-cost, 'pt')} in week ${team.week}, for ${counted(made.length, 'transfer')} made.`}
        />
      )}
    </>
  );
}

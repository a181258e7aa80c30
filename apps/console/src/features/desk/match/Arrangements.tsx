import type { Match } from '@floodlit/league/matches';
import { IoVideocamOutline } from 'react-icons/io5';
import { IconDisc, MenuRow, Section, useSheets } from '@/shared/ui';
import { useSeason, useSides } from '@/state';
import { HistoryRow, HistorySheet } from '@/features/history';
import { FixtureRows } from '@/features/schedule';
import { StreamSheet } from './arrangementSheets';
import { CallOffRows } from './CallOffRows';
import { ResultRows } from './ResultRows';

export function Arrangements({ match }: { match: Match }) {
  const { state } = useSeason();
  const { title } = useSides(match);
  const { sheet, open } = useSheets();
  return (
    <Section title={state === 'closed' ? 'Record' : 'Manage'}>
      <ul className="rows">
        {state !== 'closed' && <CallOffRows match={match} open={open} />}
        {state === 'current' && (
          <>
            <ResultRows match={match} open={open} />
            <MenuRow
              lead={<IconDisc icon={IoVideocamOutline} />}
              title="Stream link"
              detail={<span className="block truncate">{match.streamUrl ?? 'Not being broadcast'}</span>}
              onClick={() => open(StreamSheet, { match })}
            />
          </>
        )}
        <FixtureRows match={match} open={open} />
        <HistoryRow
          onClick={() =>
            open(HistorySheet, { subjectId: match.id, subjectName: 'this match', detail: title })
          }
        />
      </ul>
      {sheet}
    </Section>
  );
}

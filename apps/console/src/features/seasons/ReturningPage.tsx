import { Crest } from '@/shared/football';
import { counted, Loaded, MenuRow, RecordsPage, Section, useSheets } from '@/shared/ui';
import { useCurrentSeason } from '@/state';
import { ClubSheet, DeleteClubSheet } from '@/features/clubs';
import { useCandidates, type Candidate } from './returning';
import { ReturningSheet } from './ReturningSheet';

function summaryOf({ club, isInDraft, lastSeason, members }: Candidate) {
  if (!isInDraft) return `${club.withdrawal ? 'Withdrew from' : 'Last in'} ${lastSeason}`;
  const leftOut = members.filter(({ clubId, hadLeft }) => !clubId && !hadLeft).length;
  return (
    <>
      {counted(members.filter(({ clubId }) => clubId).length, 'player')}
      {leftOut > 0 && <span className="text-yellow"> · {leftOut} not returning</span>}
    </>
  );
}

export function ReturningPage() {
  const current = useCurrentSeason();
  const { sheet, open } = useSheets();
  const groups: Record<string, (candidate: Candidate) => unknown> = {
    'New clubs': ({ lastSeason }) => !lastSeason,
    'Not returning': ({ isInDraft, lastSeason }) => !isInDraft && lastSeason === current.name,
    Returning: ({ isInDraft, lastSeason }) => isInDraft && lastSeason,
    'Former clubs': ({ isInDraft, lastSeason }) => !isInDraft && lastSeason !== current.name,
  };

  const list = (title: string, candidates: Candidate[]) =>
    candidates.length > 0 && (
      <Section key={title} title={title} detail={counted(candidates.length, 'club')}>
        <ul className="rows">
          {candidates.map((candidate) => {
            const { club } = candidate;
            return (
              <MenuRow
                key={club.id}
                lead={<Crest club={club} size={40} />}
                title={club.name}
                detail={summaryOf(candidate)}
                onClick={() =>
                  open(ReturningSheet, { candidate, onLeaveOut: () => open(DeleteClubSheet, { club }) })
                }
              />
            );
          })}
        </ul>
      </Section>
    );

  return (
    <RecordsPage title="Who returns" add={{ label: 'Add a new club', onClick: () => open(ClubSheet, {}) }}>
      <p className="text-sm text-secondary">
        Open a club to choose its members, leave it out or bring it back. Add any club that is new to the
        league.
      </p>
      <Loaded answer={useCandidates()}>
        {(candidates) =>
          Object.entries(groups).map(([title, belongs]) => list(title, candidates.filter(belongs)))
        }
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}

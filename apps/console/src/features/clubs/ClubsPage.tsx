import type { Member } from '@floodlit/league/accounts';
import { IoShieldOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { counted, Empty, Loaded, MenuRow, Pill, RecordsPage, useSheets } from '@/shared/ui';
import { useSeason, useSeasonMembers } from '@/state';
import { ImportLink } from '@/features/import';
import { CrestsRow } from '@/features/pictures';
import { ClubMenu } from './ClubMenu';
import { ClubSheet } from './ClubSheet';

function SquadSummary({ squad }: { squad: Member[] }) {
  const captain = squad.find(({ role }) => role === 'captain');
  return (
    <>
      {counted(squad.length, 'player')} · {captain?.name ?? <span className="text-yellow">No captain</span>}
    </>
  );
}

export function ClubsPage() {
  const answer = useSeasonMembers();
  const takesCrests = useSeason().state !== 'closed' && Boolean(answer.data?.clubs.length);
  const { sheet, open } = useSheets();
  return (
    <RecordsPage
      title="Clubs"
      detail={answer.data && counted(answer.data.clubs.length, 'club')}
      add={{ label: 'Add a club', onClick: () => open(ClubSheet, {}) }}
    >
      {takesCrests && (
        <ul className="rows">
          <CrestsRow />
        </ul>
      )}
      <Loaded answer={answer}>
        {({ clubs, members }) =>
          clubs.length === 0 ? (
            <Empty icon={IoShieldOutline} title="No clubs yet" action={<ImportLink kind="clubs" />}>
              Add them one by one, or import them all from a spreadsheet.
            </Empty>
          ) : (
            <ul className="rows">
              {clubs.map((club) => (
                <MenuRow
                  key={club.id}
                  lead={<Crest club={club} size={40} />}
                  title={club.name}
                  detail={
                    <SquadSummary
                      squad={members.filter(
                        ({ clubId, status }) => clubId === club.id && status === 'approved',
                      )}
                    />
                  }
                  trail={club.withdrawal && <Pill tone="secondary">Withdrawn</Pill>}
                  onClick={() => open(ClubMenu, { club, open })}
                />
              ))}
            </ul>
          )
        }
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}

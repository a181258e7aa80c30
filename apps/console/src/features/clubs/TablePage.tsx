import { figureOf, signedFigureOf } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import { tableRoutes, type Adjustment, type TableRow } from '@floodlit/league/table';
import { clsx } from 'clsx';
import { IoPodiumOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { Empty, Loaded, MenuRow, Pill, RecordsPage, Section, useSheets, type OpenSheet } from '@/shared/ui';
import { WITHDRAWAL_NAMES } from '@/shared/wording';
import { together, useRead, useClubs, useSeason, useSeasonClubs } from '@/state';
import { ImportLink } from '@/features/import';
import { AdjustmentSheet, DeleteAdjustmentSheet } from './adjustmentSheets';
import { ClubMenu } from './ClubMenu';

const WIDE_ONLY = 'w-11 max-sm:hidden';

const COLUMNS: { heading: string; look: string; cell: (row: TableRow) => number | string }[] = [
  { heading: 'P', look: 'w-8 sm:w-11', cell: ({ played }) => played },
  { heading: 'W', look: WIDE_ONLY, cell: ({ won }) => won },
  { heading: 'D', look: WIDE_ONLY, cell: ({ drawn }) => drawn },
  { heading: 'L', look: WIDE_ONLY, cell: ({ lost }) => lost },
  {
    heading: 'GD',
    look: 'w-10 max-[359px]:hidden sm:w-12',
    cell: (row) => signedFigureOf(row.goalsFor - row.goalsAgainst),
  },
];

function Standings({ rows, onOpen }: { rows: TableRow[]; onOpen: (club: Club) => void }) {
  const { clubOf } = useClubs();
  return (
    <div className="card">
      <table className="w-full table-fixed whitespace-nowrap text-center text-sm tabular-nums text-secondary">
        <thead>
          <tr className="h-9 text-xs *:font-semibold">
            <th className="w-9">#</th>
            <th className="text-left">Club</th>
            {COLUMNS.map(({ heading, look }) => (
              <th key={heading} className={look}>
                {heading}
              </th>
            ))}
            <th className="w-12">Pts</th>
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => {
            const club = clubOf(row.clubId);
            return (
              <tr key={club.id} className="border-t border-raised hover:bg-raised/50">
                <td>{row.position}</td>
                <th scope="row" className="p-0">
                  <button
                    type="button"
                    className="flex min-h-12 w-full items-center gap-2 text-left"
                    onClick={() => onOpen(club)}
                  >
                    <Crest club={club} size={24} />
                    <span className="min-w-0 font-semibold *:block *:truncate">
                      <span className={clsx(!row.withdrawn && 'text-white')}>{club.name}</span>
                      {row.withdrawn && <span className="text-xs font-normal">Withdrawn</span>}
                      {row.adjustment !== 0 && (
                        <span className="text-xs font-normal text-yellow">
                          Adjusted {signedFigureOf(row.adjustment)}
                        </span>
                      )}
                    </span>
                  </button>
                </th>
                {COLUMNS.map(({ heading, look, cell }) => (
                  <td key={heading} className={look}>
                    {cell(row)}
                  </td>
                ))}
                <td className="text-base font-bold text-white">{figureOf(row.points)}</td>
              </tr>
            );
          })}
        </tbody>
      </table>
    </div>
  );
}

function Notes({ adjustments, open }: { adjustments: Adjustment[]; open: OpenSheet }) {
  const { clubs, clubOf } = useClubs();
  const isOpen = useSeason().state !== 'closed';
  if (adjustments.length === 0 && !clubs.some(({ withdrawal }) => withdrawal)) return null;
  const edit = (adjustment: Adjustment) =>
    open(AdjustmentSheet, { adjustment, onDelete: () => open(DeleteAdjustmentSheet, { adjustment }) });
  return (
    <Section title="Adjustments and withdrawals">
      <ul className="rows">
        {adjustments.map((adjustment) => (
          <MenuRow
            key={adjustment.id}
            lead={<Crest club={clubOf(adjustment.clubId)} size={40} />}
            title={clubOf(adjustment.clubId).name}
            detail={adjustment.reason}
            trail={
              <Pill tone={adjustment.points < 0 ? 'redText' : 'green'}>
                {signedFigureOf(adjustment.points)}
              </Pill>
            }
            onClick={isOpen ? () => edit(adjustment) : undefined}
          />
        ))}
        {clubs.map(
          (club) =>
            club.withdrawal && (
              <MenuRow
                key={club.id}
                lead={<Crest club={club} size={40} />}
                title={`${club.name} withdrew`}
                detail={WITHDRAWAL_NAMES[club.withdrawal]}
                onClick={isOpen ? () => open(ClubMenu, { club, open }) : undefined}
              />
            ),
        )}
      </ul>
    </Section>
  );
}

export function TablePage() {
  const answer = together(useRead(tableRoutes.table, { query: useSeason().query }), useSeasonClubs());
  const { sheet, open } = useSheets();
  const adjust = { label: 'Adjust points', text: 'Adjust', onClick: () => open(AdjustmentSheet, {}) };
  return (
    <RecordsPage title="Table" detail="Signed results" add={answer.data?.rows.length ? adjust : undefined}>
      <Loaded answer={answer}>
        {({ rows, adjustments }) =>
          rows.length === 0 ? (
            <Empty icon={IoPodiumOutline} title="No clubs yet" action={<ImportLink kind="clubs" />}>
              Each of the season’s clubs has a row here.
            </Empty>
          ) : (
            <>
              <Standings rows={rows} onOpen={(club) => open(ClubMenu, { club, open })} />
              <Notes adjustments={adjustments} open={open} />
            </>
          )
        }
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}

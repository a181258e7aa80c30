import type { Club } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes, type Match } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { IoPeopleOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { counted, IconDisc, Loaded, MenuRow, Section, useSheets } from '@/shared/ui';
import { together, useRead, useSeason, useSides } from '@/state';
import { EditLineupSheet } from '../lineups/EditLineupSheet';
import { LineupSheet } from '../lineups/LineupSheet';
import { sideOf } from '../lineups/side';
import { AvailabilitySheet } from './AvailabilitySheet';

export function Teams({ match }: { match: Match }) {
  const params = { id: match.id };
  const { home, away } = useSides(match);
  const isFixed = useSeason().state === 'closed' || match.calledOff?.kind === 'cancelled';
  const squads = useRead(deskRoutes.squads, { params });
  const sheets = useRead(matchRoutes.lineups, { params });
  const availability = useRead(inboxRoutes.availability, { params });
  const { players: marked = [], replies = [] } = availability.data ?? {};
  const notes = availability.data?.notes.filter(({ memberId }) => memberId !== null) ?? [];
  const { sheet, open } = useSheets();

  function lineupRow(club: Club) {
    if (!squads.data || !sheets.data) return null;
    const side = sideOf(match, club.id, squads.data, sheets.data);
    const missing = isFixed ? 'No lineup' : <span className="text-yellow">Enter the lineup</span>;
    const show = side.lineup && (() => open(LineupSheet, { club, side }));
    return (
      <MenuRow
        key={club.id}
        lead={<Crest club={club} size={40} />}
        title={club.name}
        detail={
          side.lineup
            ? `${counted(side.starters.length, 'starter')}, ${side.bench.length} on the bench`
            : missing
        }
        onClick={isFixed ? show : () => open(EditLineupSheet, { match, club, side, availability: marked })}
      />
    );
  }

  return (
    <Section title="Lineups">
      <Loaded answer={together(together(squads, sheets), availability)}>
        {() => (
          <ul className="rows">
            {[home, away].map(lineupRow)}
            {marked.length + notes.length + replies.length > 0 && (
              <MenuRow
                lead={<IconDisc icon={IoPeopleOutline} tone="green" />}
                title="Availability"
                detail={[
                  `${counted(marked.length, 'player')} marked`,
                  notes.length > 0 && counted(notes.length, 'note'),
                  replies.length > 0 && `${replies.length} replied`,
                ]
                  .filter(Boolean)
                  .join(', ')}
                onClick={() => open(AvailabilitySheet, { clubs: [home, away], marked, notes, replies })}
              />
            )}
          </ul>
        )}
      </Loaded>
      {sheet}
    </Section>
  );
}

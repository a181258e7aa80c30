import type { Club } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes, type Match } from '@floodlit/league/matches';
import { inboxRoutes, type NotedAvailability } from '@floodlit/league/team';
import { IoPeopleOutline } from 'react-icons/io5';
import { AvailabilityPill, Crest } from '@/shared/football';
import { counted, IconDisc, Loaded, MenuRow, Section, Sheet, useSheets } from '@/shared/ui';
import { together, useAnswer, useSeason, useSides } from '@/state';
import { EditLineupSheet } from '../lineups/EditLineupSheet';
import { LineupSheet } from '../lineups/LineupSheet';
import { sideOf } from '../lineups/side';

function AvailabilitySheet({
  clubs,
  marked,
  onClose,
}: {
  clubs: Club[];
  marked: NotedAvailability[];
  onClose: () => void;
}) {
  return (
    <Sheet title="Availability" detail="As marked by the captains" onClose={onClose}>
      {clubs.map((club) => {
        const players = marked.filter(({ clubId }) => clubId === club.id);
        return (
          <Section key={club.id} title={club.name} detail={`${players.length} marked`}>
            <ul className="grid gap-2">
              {players.map(({ memberId, name, state, note }) => (
                <li key={memberId} className="flex flex-wrap items-center gap-2 text-sm">
                  <span className="flex-1 font-semibold">{name}</span>
                  <AvailabilityPill state={state} />
                  {note && <blockquote className="quote">{note}</blockquote>}
                </li>
              ))}
            </ul>
          </Section>
        );
      })}
    </Sheet>
  );
}

export function Teams({ match }: { match: Match }) {
  const params = { id: match.id };
  const { home, away } = useSides(match);
  const isFixed = useSeason().state === 'closed' || match.calledOff?.kind === 'cancelled';
  const squads = useAnswer(deskRoutes.squads, { params });
  const sheets = useAnswer(matchRoutes.lineups, { params });
  const availability = useAnswer(inboxRoutes.availability, { params });
  const marked = availability.data?.players ?? [];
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
            {marked.length > 0 && (
              <MenuRow
                lead={<IconDisc icon={IoPeopleOutline} tone="green" />}
                title="Availability"
                detail={`${counted(marked.length, 'player')} marked`}
                onClick={() => open(AvailabilitySheet, { clubs: [home, away], marked })}
              />
            )}
          </ul>
        )}
      </Loaded>
      {sheet}
    </Section>
  );
}

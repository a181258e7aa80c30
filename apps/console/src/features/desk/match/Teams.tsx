import type { Club } from '@floodlit/league/clubs';
import { matchRoutes, type Match } from '@floodlit/league/matches';
import { inboxRoutes, type NotedAvailability } from '@floodlit/league/team';
import { IoPeopleOutline } from 'react-icons/io5';
import { AvailabilityPill, Crest } from '@/shared/football';
import { counted, IconDisc, Loaded, MenuRow, Section, Sheet, useSheets } from '@/shared/ui';
import { useAnswer, useSides } from '@/state';
import { EnterLineupSheet, LineupSheet } from './lineupSheets';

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
  const marked = useAnswer(inboxRoutes.availability, { params }).data?.players ?? [];
  const { sheet, open } = useSheets();
  return (
    <Section title="Lineups">
      <Loaded answer={useAnswer(matchRoutes.lineups, { params })}>
        {({ lineups, players }) => (
          <ul className="rows">
            {[home, away].map((club) => {
              const lineup = lineups.find(({ clubId }) => clubId === club.id);
              return (
                <MenuRow
                  key={club.id}
                  lead={<Crest club={club} size={40} />}
                  title={club.name}
                  detail={
                    lineup ? (
                      `${lineup.starters.length} starters, ${lineup.bench.length} on the bench`
                    ) : (
                      <span className="text-yellow">Enter the lineup</span>
                    )
                  }
                  onClick={() =>
                    lineup
                      ? open(LineupSheet, { club, lineup, players })
                      : open(EnterLineupSheet, { club, match })
                  }
                />
              );
            })}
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

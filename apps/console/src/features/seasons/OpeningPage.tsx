import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { dayAndTime } from '@floodlit/league/calendar';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import {
  isInPlay,
  isOutstanding,
  isProvisional,
  kickoffOf,
  matchRoutes,
  type Match,
} from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { differenceBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Clock, Crest, ResultPill } from '@/shared/football';
import { FormSheet, TextField } from '@/shared/forms';
import {
  Avatar,
  Button,
  counted,
  Effects,
  Loaded,
  MenuRow,
  Callout,
  Paged,
  RecordsPage,
  Section,
  useSheets,
} from '@/shared/ui';
import {
  save,
  SeasonContext,
  together,
  useRead,
  useCurrentSeason,
  useSeason,
  useSides,
  useTimeZone,
} from '@/state';
import { MemberDetail } from '@/features/members';

interface Records {
  clubs: Club[];
  members: Member[];
  matches: Match[];
}

const useRecords = ({ query }: { query: { season: string } }) =>
  together(
    together(useRead(clubRoutes.list, { query }), useRead(officeRoutes.members, { query })),
    useRead(matchRoutes.list, { query }),
  );

const passHolders = ({ members }: Records) => members.filter((member) => permissionsOf(member).showPass);

/** It can't be undone, so it asks for the name of the season that it ends. */
function OpenSeasonSheet({ effects, onClose }: { effects: (string | false)[]; onClose: () => void }) {
  const { id, name } = useSeason();
  const ending = useCurrentSeason().name;
  return (
    <FormSheet
      title={`Open ${name}?`}
      action="Open the season"
      done={`${name} is open`}
      schema={z.object({
        ending: z
          .string()
          .trim()
          .pipe(z.literal(ending, `Type ${ending} to confirm.`)),
      })}
      initial={{ ending: '' }}
      onSubmit={() => save(officeRoutes.openSeason, { params: { id } }, 'Opening the season')}
      onClose={onClose}
    >
      <Effects of={effects} />
      <TextField name="ending" label={`Type ${ending} to end that season`} hint="This can’t be undone." />
    </FormSheet>
  );
}

function MatchRow({ match }: { match: Match }) {
  const { home, title } = useSides(match);
  return (
    <MenuRow
      href={`~/console/matches/${match.id}`}
      lead={<Crest club={home} size={24} />}
      title={title}
      detail={`Week ${match.week} · ${dayAndTime(kickoffOf(match), useTimeZone())}`}
      trail={
        <>
          {isInPlay(match) && <Clock match={match} />}
          {(isProvisional(match) || match.calledOff) && <ResultPill match={match} />}
        </>
      }
    />
  );
}

function List<Item>({
  title,
  items,
  children,
}: {
  title: string;
  items: Item[];
  children: (item: Item) => ReactNode;
}) {
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={items.length.toLocaleString('en-GB')}>
      <Paged items={items} step={10}>
        {children}
      </Paged>
    </Section>
  );
}

function Summary({ ending, draft }: Record<'ending' | 'draft', Records>) {
  const { name } = useSeason();
  const current = useCurrentSeason();
  const { sheet, open } = useSheets();
  const blocking = ending.matches.filter((match) => isInPlay(match) || isProvisional(match));
  const unplayed = ending.matches.filter(isOutstanding);
  const clubs = differenceBy(ending.clubs, draft.clubs, ({ id }) => id);
  const members = differenceBy(passHolders(ending), passHolders(draft), ({ id }) => id);
  const effects = [
    `Starts ${name} with ${counted(draft.clubs.length, 'club')}, ${counted(passHolders(draft).length, 'approved player')} and ${counted(draft.matches.length, 'fixture')}.`,
    `Closes ${current.name} for good. Its results, table and stats are kept, and can’t be corrected again.`,
    unplayed.length > 0 && `Cancels its ${counted(unplayed.length, 'unplayed match', 'unplayed matches')}.`,
    members.length > 0 && `Leaves ${counted(members.length, 'member')} without a Pass until you renew them.`,
  ];
  const matchRow = (match: Match) => <MatchRow key={match.id} match={match} />;

  return (
    <>
      <Effects of={effects} />
      {blocking.length > 0 && (
        <Callout>
          {current.name} can’t close with a match in play, or a result unsigned or disputed. Settle those
          below first.
        </Callout>
      )}
      {/* These lists name the current season's clubs. */}
      <SeasonContext value={null}>
        <List title="To settle first" items={blocking}>
          {matchRow}
        </List>
        <List title="Clubs not returning" items={clubs}>
          {(club) => <MenuRow key={club.id} lead={<Crest club={club} size={40} />} title={club.name} />}
        </List>
        <List title="Members not returning" items={members}>
          {(member) => (
            <MenuRow
              key={member.id}
              lead={<Avatar member={member} />}
              title={member.name}
              detail={<MemberDetail member={member} />}
            />
          )}
        </List>
        <List title="Matches to be cancelled" items={unplayed}>
          {matchRow}
        </List>
      </SeasonContext>
      <Button disabled={blocking.length > 0} onClick={() => open(OpenSeasonSheet, { effects })}>
        Open {name}
      </Button>
      {sheet}
    </>
  );
}

/** What opening the draft would do, and what stands in its way. */
export function OpeningPage() {
  const ending = useRecords(useCurrentSeason());
  const draft = useRecords(useSeason());
  const data = ending.data && draft.data && { ending: ending.data, draft: draft.data };
  return (
    <RecordsPage title="Review and open">
      <Loaded answer={{ data, error: ending.error ?? draft.error }}>{(both) => <Summary {...both} />}</Loaded>
    </RecordsPage>
  );
}

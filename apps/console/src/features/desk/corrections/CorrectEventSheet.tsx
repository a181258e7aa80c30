import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { deskRoutes, EventEntry } from '@floodlit/league/desk';
import { EventKind, isGoal, playerClubOf } from '@floodlit/league/matches';
import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { EditSheet, FieldPair, namesById, NumberField, SelectField, typedNumber } from '@/shared/forms';
import { Button, Notice } from '@/shared/ui';
import { fetchMatch, save, useSides } from '@/state';
import { useSquad } from '../recording/squads';
import { paramsOf, useEventLabel, type EventSheetProps } from './quickSheets';
import { signingWarning } from './signing';

const KINDS = Object.fromEntries(EventKind.options.map((kind) => [kind, INCIDENT_NAMES[kind]]));

function PlayerFields({ match, event }: Omit<EventSheetProps, 'onClose'>) {
  const { values, setValues } = useFormikContext<EventEntry>();
  const clubId = playerClubOf(match, values);
  const { data: squad } = useSquad(match.id, clubId);
  // The players named so far belong to one club, and may have left it since.
  const kept = clubId === playerClubOf(match, event) ? event : undefined;
  const lastClubId = useRef(clubId);
  useEffect(() => {
    if (lastClubId.current === clubId) return;
    lastClubId.current = clubId;
    void setValues((typed) => ({ ...typed, playerId: kept?.playerId ?? '', assistId: kept?.assistId ?? '' }));
  }, [clubId, kept, setValues]);

  const players = namesById(squad ? [...squad.named, ...squad.others] : []);
  if (kept?.playerId) players[kept.playerId] ??= kept.playerName ?? '';
  if (kept?.assistId) players[kept.assistId] ??= kept.assistName ?? '';
  return (
    <>
      <SelectField
        name="playerId"
        label="Player"
        options={{ '': isGoal(values) ? 'To be confirmed' : 'Choose a player', ...players }}
      />
      {values.type === 'goal' && (
        <SelectField name="assistId" label="Assist" options={{ '': 'Nobody', ...players }} />
      )}
    </>
  );
}

function SideField({ match }: Pick<EventSheetProps, 'match'>) {
  const { home, away } = useSides(match);
  const { values } = useFormikContext<EventEntry>();
  return (
    <SelectField
      name="clubId"
      label={isGoal(values) ? 'Counts for' : 'Club'}
      options={namesById([home, away])}
    />
  );
}

export function CorrectEventSheet({
  match,
  event,
  onDelete,
  onClose,
}: EventSheetProps & { onDelete: () => void }) {
  const warning = signingWarning(match);
  return (
    <EditSheet
      title={`Correct this ${isGoal(event) ? 'goal' : 'card'}`}
      detail={useEventLabel(event)}
      action="Save"
      done="Correction saved"
      schema={EventEntry}
      record={event}
      watched={EventEntry.keyof().options}
      reload={async () => (await fetchMatch(match.id)).events.find(({ id }) => id === event.id)}
      toValues={({ type, clubId, playerId, assistId, minute }) => ({
        type,
        clubId,
        playerId: playerId ?? '',
        assistId: assistId ?? '',
        minute: String(minute),
      })}
      read={(typed) => ({
        ...typed,
        playerId: typed.playerId || null,
        assistId: (typed.type === 'goal' && typed.assistId) || null,
        minute: typedNumber(typed.minute),
      })}
      onSubmit={(body) => save(deskRoutes.correctEvent, { params: paramsOf(event), body }, 'The correction')}
      onClose={onClose}
    >
      {(_typed, stored) => (
        <>
          <FieldPair>
            <SelectField name="type" label="What" options={KINDS} />
            <NumberField name="minute" label="Minute" />
          </FieldPair>
          <SideField match={match} />
          <PlayerFields match={match} event={stored} />
          {warning && <Notice tone="yellow">{warning}</Notice>}
          <Button small kind="danger" icon={IoTrashOutline} onClick={onDelete}>
            Delete
          </Button>
        </>
      )}
    </EditSheet>
  );
}

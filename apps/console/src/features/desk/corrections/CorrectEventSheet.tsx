import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { EventEntry } from '@floodlit/league/desk';
import { EventKind, halfOf, halfOfMinute, isGoal, playerClubOf } from '@floodlit/league/matches';
import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import {
  ChoiceField,
  EditSheet,
  FieldPair,
  namesById,
  NumberField,
  SelectField,
  typedNumber,
} from '@/shared/forms';
import { Button, Callout } from '@/shared/ui';
import { asShown, queueEntry, useSides } from '@/state';
import { useSquad } from '../recording/squads';
import { useEventLabel, type EventSheetProps } from './quickSheets';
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

  const players = namesById(
    (squad ? [...squad.named, ...squad.others] : []).map(({ id, name, distinctName }) => ({
      id,
      name: distinctName ?? name,
    })),
  );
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

/** Follows the minute as that is typed, and can then be set apart from it. */
function HalfField({ match }: Pick<EventSheetProps, 'match'>) {
  const { values, setFieldValue } = useFormikContext<{ minute: string }>();
  const lastMinute = useRef(values.minute);
  useEffect(() => {
    if (lastMinute.current === values.minute) return;
    lastMinute.current = values.minute;
    const minute = typedNumber(values.minute);
    const half = minute > 0 && halfOfMinute(match, minute);
    if (half) void setFieldValue('half', String(half));
  }, [match, values.minute, setFieldValue]);
  return <ChoiceField name="half" label="Half" options={{ 1: 'First half', 2: 'Second half' }} />;
}

export function CorrectEventSheet({
  match,
  event,
  onDelete,
  onClose,
}: EventSheetProps & { onDelete: () => void }) {
  const label = useEventLabel(event);
  const warning = signingWarning(match);
  return (
    <EditSheet
      title={`Correct this ${isGoal(event) ? 'goal' : 'card'}`}
      detail={label}
      action="Save"
      done="Correction saved"
      schema={EventEntry}
      record={event}
      watched={EventEntry.keyof().options}
      reload={async () => asShown(match).events.find(({ id }) => id === event.id)}
      toValues={({ type, clubId, playerId, assistId, minute, half, recordedAt }) => ({
        type,
        clubId,
        playerId: playerId ?? '',
        assistId: assistId ?? '',
        minute: String(minute),
        half: String(halfOf(match, { half, minute, recordedAt })),
      })}
      read={(typed) => ({
        ...typed,
        playerId: typed.playerId || null,
        assistId: (typed.type === 'goal' && typed.assistId) || null,
        minute: typedNumber(typed.minute),
        half: match.halftimeAt ? Number(typed.half) : undefined,
      })}
      onSubmit={(body) =>
        queueEntry(match, { action: 'correctEvent', eventId: event.id, ...body }, `Correction: ${label}`)
      }
      onClose={onClose}
    >
      {(_typed, stored) => (
        <>
          <FieldPair>
            <SelectField name="type" label="What" options={KINDS} />
            <NumberField name="minute" label="Minute" />
          </FieldPair>
          {match.halftimeAt && <HalfField match={match} />}
          <SideField match={match} />
          <PlayerFields match={match} event={stored} />
          {warning && <Callout tone="yellow">{warning}</Callout>}
          <Button small kind="danger" icon={IoTrashOutline} onClick={onDelete}>
            Delete
          </Button>
        </>
      )}
    </EditSheet>
  );
}

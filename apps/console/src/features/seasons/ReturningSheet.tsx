import { officeRoutes, Returning } from '@floodlit/league/office';
import { difference, partition, union } from 'es-toolkit';
import { useField } from 'formik';
import { PlayerLabel } from '@/shared/football';
import { CheckField, FormSheet } from '@/shared/forms';
import { Button, Pill } from '@/shared/ui';
import { STATUS_NAMES } from '@/shared/wording';
import { save, useSeason } from '@/state';
import type { Candidate } from './returning';

const idsOf = (members: Candidate['members']) => members.map(({ id }) => id);

function MemberPicker({ members }: Pick<Candidate, 'members'>) {
  const [{ value: ticked }, , { setValue }] = useField<string[]>('memberIds');
  const [former, squad] = partition(members, ({ hadLeft }) => hadLeft);
  return (
    <>
      <div className="sticky top-0 z-10 -mb-3 flex items-center gap-3 bg-card">
        <span role="status" className="flex-1">
          <Pill tone="lime">{ticked.length} ticked</Pill>
        </span>
        <Button kind="link" onClick={() => setValue(union(ticked, idsOf(squad)))}>
          Whole squad
        </Button>
        <Button kind="link" onClick={() => setValue([])}>
          None
        </Button>
      </div>
      {Object.entries({ Squad: squad, 'Former members': former }).map(
        ([title, group]) =>
          group.length > 0 && (
            <div key={title} role="group" aria-label={title} className="name-grid gap-2">
              <h3 className="col-span-full text-xs font-semibold text-secondary">{title}</h3>
              {group.map((member) => (
                <CheckField key={member.id} name="memberIds" value={member.id}>
                  <PlayerLabel player={member}>
                    {member.hadLeft && ` · ${member.season}`}
                    {member.status !== 'approved' && ` · ${STATUS_NAMES[member.status]}`}
                  </PlayerLabel>
                </CheckField>
              ))}
            </div>
          ),
      )}
    </>
  );
}

export function ReturningSheet({
  candidate: { club, isInDraft, members },
  onLeaveOut,
  onClose,
}: {
  candidate: Candidate;
  onLeaveOut: () => void;
  onClose: () => void;
}) {
  const { id } = useSeason();
  const present = idsOf(members.filter(({ clubId }) => clubId));
  const suggested = idsOf(members.filter(({ hadLeft, status }) => !hadLeft && status === 'approved'));
  // Only what was ticked or unticked is sent, so another admin's choices stand.
  const changesTo = (memberIds: string[]) => ({
    add: { clubIds: isInDraft ? undefined : [club.id], memberIds: difference(memberIds, present) },
    remove: { memberIds: difference(present, memberIds) },
  });
  return (
    <FormSheet
      title={club.name}
      detail="Those ticked get a Pass when the season opens."
      action={isInDraft ? 'Save' : 'Bring this club back'}
      done={isInDraft ? 'Squad saved' : `${club.name} returns`}
      schema={Returning.pick({ memberIds: true })}
      initial={{ memberIds: isInDraft ? present : suggested }}
      onSubmit={({ memberIds }) =>
        save(officeRoutes.setReturning, { params: { id }, body: changesTo(memberIds) }, 'Returning members')
      }
      onClose={onClose}
    >
      {members.length > 0 ? (
        <MemberPicker members={members} />
      ) : (
        <p className="text-secondary">
          It has no players yet. Add or transfer them in Members, or import them.
        </p>
      )}
      {isInDraft && (
        <Button small kind="danger" onClick={onLeaveOut}>
          Leave this club out
        </Button>
      )}
    </FormSheet>
  );
}

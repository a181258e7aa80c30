import type { Member } from '@floodlit/league/accounts';
import { BulkChange, bulkPatch, officeRoutes } from '@floodlit/league/office';
import { useFormikContext } from 'formik';
import { ClubField, FormSheet } from '@/shared/forms';
import { counted, Effects, Callout } from '@/shared/ui';
import { save, useClubs, useSeason } from '@/state';

const WORDING = {
  approve: { verb: 'Approve', done: 'approved', about: 'They join their squads, and get a Pass.' },
  move: {
    verb: 'Move',
    done: 'moved',
    about: 'They leave their old clubs’ unplayed lineups. Played matches keep the club that they played for.',
  },
  renew: {
    verb: 'Renew',
    done: 'renewed',
    about: 'Each returns to their last club, in their last position.',
  },
};

function BulkEffects({ members }: { members: Member[] }) {
  const { values, submitCount } = useFormikContext<BulkChange>();
  const { clubs } = useClubs();
  const plans = members.map((member) => ({ ...member, ...bulkPatch(member, values, clubs) }));
  const problem = plans.find((plan) => plan.problem)?.problem;
  const unchanged = plans.filter((plan) => !plan.patch && !plan.problem);
  const leaders = plans.filter(({ patch, role }) => patch?.clubId && (role === 'captain' || role === 'vice'));
  // After a try, the server's refusal says the same.
  if (problem) return submitCount === 0 && <Callout>{problem}</Callout>;
  return (
    <Effects
      of={[
        unchanged.length > 0 && `Nothing changes for ${counted(unchanged.length, 'member')}.`,
        ...leaders.map(
          ({ name, role }) => `${name} steps down as ${role === 'vice' ? 'vice-captain' : role}.`,
        ),
      ]}
    />
  );
}

interface Props {
  action: BulkChange['action'];
  members: Member[];
  onSaved: () => void;
  onClose: () => void;
}

export function BulkSheet({ action, members, onSaved, onClose }: Props) {
  const { name, query } = useSeason();
  const { verb, done, about } = WORDING[action];
  const whom = counted(members.length, 'member');
  return (
    <FormSheet
      title={`${verb} ${whom}`}
      detail={name}
      action={verb}
      done={`${whom} ${done}`}
      schema={BulkChange}
      initial={{ action, memberIds: members.map(({ id }) => id), clubId: '' }}
      onSubmit={(body) =>
        save(officeRoutes.changeMembers, { query, body }, `The change to ${whom}`).then(onSaved)
      }
      onClose={onClose}
    >
      <p className="text-secondary">{about}</p>
      {action === 'move' && <ClubField label="New club" />}
      <BulkEffects members={members} />
    </FormSheet>
  );
}

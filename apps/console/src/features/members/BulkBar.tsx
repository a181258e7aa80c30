import type { Member } from '@floodlit/league/accounts';
import type { BulkChange } from '@floodlit/league/office';
import { IoCheckmark, IoIdCardOutline, IoMailOutline, IoSwapHorizontal } from 'react-icons/io5';
import { Button, counted, type OpenSheet } from '@/shared/ui';
import { useSeason } from '@/state';
import { InviteSheet } from '@/features/invitations';
import { BulkSheet } from './BulkSheet';

interface Props {
  selected: Member[];
  onClear: () => void;
  open: OpenSheet;
}

export function BulkBar({ selected, onClear, open }: Props) {
  const { state } = useSeason();
  const isEmpty = selected.length === 0;
  const look = { small: true, kind: 'secondary', disabled: isEmpty } as const;
  const change = (action: BulkChange['action']) => () =>
    open(BulkSheet, { action, members: selected, onSaved: onClear });
  return (
    <div
      role="group"
      aria-label="Selected members"
      className="sticky bottom-0 -mt-4 flex flex-wrap items-center gap-2 bg-page py-3"
    >
      <p aria-live="polite" className="text-sm text-secondary">
        {isEmpty ? 'Tick members to change several' : `${counted(selected.length, 'member')} selected`}
      </p>
      {!isEmpty && (
        <Button kind="link" onClick={onClear}>
          Clear
        </Button>
      )}
      <Button {...look} className="ml-auto" icon={IoCheckmark} onClick={change('approve')}>
        Approve
      </Button>
      {state === 'current' && (
        <Button
          {...look}
          icon={IoMailOutline}
          onClick={() => open(InviteSheet, { memberIds: selected.map(({ id }) => id) })}
        >
          Invite
        </Button>
      )}
      <Button {...look} icon={IoSwapHorizontal} onClick={change('move')}>
        Move
      </Button>
      <Button {...look} icon={IoIdCardOutline} onClick={change('renew')}>
        Renew
      </Button>
    </div>
  );
}

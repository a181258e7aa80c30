import { IDS_PER_REQUEST } from '@floodlit/league/api';
import { INVITATION_GAP_MINUTES, invitationRoutes, type Newcomer } from '@floodlit/league/invitations';
import { LeagueSettings, settingsRoutes } from '@floodlit/league/settings';
import { chunk, partition } from 'es-toolkit';
import { useState } from 'react';
import { FormSheet, LinkField } from '@/shared/forms';
import { counted, Effects, Loaded, Sheet } from '@/shared/ui';
import { feed, save, together, useRead } from '@/state';

const TITLE = 'Invite members';

interface Props {
  /** Everyone who has never signed in, unless given. */
  memberIds?: string[];
  onClose: () => void;
}

/** Who gets an e-mail, and a sentence for each kind of member who doesn't. */
function planInvitations(neverSignedIn: Newcomer[], memberIds?: string[]) {
  const asked = new Set(memberIds ?? neverSignedIn.map(({ memberId }) => memberId));
  const newcomers = neverSignedIn.filter(({ memberId }) => asked.has(memberId));
  const [allowed, barred] = partition(newcomers, ({ canBeInvited }) => canBeInvited);
  const since = feed.clock.now() - INVITATION_GAP_MINUTES * 60_000;
  const [due, recent] = partition(allowed, ({ invitedAt }) => !invitedAt || Date.parse(invitedAt) < since);
  const leftOut = (count: number, why: string) =>
    count > 0 && `Leaves out ${counted(count, 'member')} ${why}.`;
  return {
    ids: due.map(({ memberId }) => memberId),
    omissions: [
      leftOut(asked.size - newcomers.length, 'already signed in'),
      leftOut(barred.length, 'not approved, or without a club this season'),
      leftOut(recent.length, `invited in the last ${INVITATION_GAP_MINUTES} minutes`),
    ],
  };
}

function InviteForm({
  neverSignedIn,
  address,
  memberIds,
  onClose,
}: Props & { neverSignedIn: Newcomer[]; address: string | null }) {
  // Sending changes both answers while the sheet is still open.
  const [{ ids, omissions }] = useState(() => planInvitations(neverSignedIn, memberIds));
  const [needsAddress] = useState(!address);
  if (ids.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <p className="text-secondary">There is nobody to invite just now.</p>
        <Effects of={omissions} />
      </Sheet>
    );
  }

  async function send(body: Pick<LeagueSettings, 'address'>) {
    if (needsAddress) await save(settingsRoutes.save, { body }, 'The league’s address');
    for (const batch of chunk(ids, IDS_PER_REQUEST))
      await save(invitationRoutes.send, { body: { memberIds: batch } }, 'The invitations');
  }

  return (
    <FormSheet
      title={TITLE}
      action={`Send ${counted(ids.length, 'invitation')}`}
      done={`${counted(ids.length, 'invitation')} on the way`}
      schema={LeagueSettings.pick({ address: true })}
      initial={{ address: address ?? location.origin }}
      onSubmit={send}
      onClose={onClose}
    >
      <p className="text-secondary">
        An invitation is an e-mail with a link for choosing a password. The link lasts a week.
      </p>
      {needsAddress && (
        <LinkField
          name="address"
          label="League’s address"
          hint="The link leads here, so check that it is yours."
        />
      )}
      <Effects of={omissions} />
    </FormSheet>
  );
}

export function InviteSheet(props: Props) {
  const answer = together(useRead(invitationRoutes.list), useRead(settingsRoutes.read));
  if (answer.data) return <InviteForm {...answer.data} {...props} />;
  return (
    <Sheet title={TITLE} onClose={props.onClose}>
      <Loaded answer={answer}>{() => null}</Loaded>
    </Sheet>
  );
}

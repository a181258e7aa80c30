import type { Player } from '@floodlit/league/accounts';
import type { RouteInput } from '@floodlit/league/api';
import { teamRoutes, type Dugout, type Swap } from '@floodlit/league/team';
import { buzz } from '@/shared/senses';
import { sendWrite } from '@/state';
import { reads } from '@/state/client';

// These are never queued, since they would be wrong by the time they arrived.

const refreshes = ['team'] as const;

/** Shows a saved write's answer at once. If the answer was lost, the dugout has been read again already. */
function show<Answer>(
  id: string,
  answer: Answer | undefined,
  merge: (answer: Answer, held: Dugout) => Dugout,
) {
  const { queryKey } = reads.options(teamRoutes.dugout, { params: { id } });
  if (answer) reads.queryClient.setQueryData<Dugout>(queryKey, (held) => held && merge(answer, held));
  buzz();
}

const whole = (answer: Dugout) => answer;

export async function submitLineup(id: string, body: RouteInput<typeof teamRoutes.submitLineup>['body']) {
  const about = { label: 'Lineup', refreshes, form: `/team/${id}/lineup` };
  const answer = await sendWrite(teamRoutes.submitLineup, { params: { id }, body }, about);
  show(id, answer, (lineup, held) => ({ ...held, lineup }));
}

export async function setCheckIn(id: string, { id: memberId, name }: Player, isHere: boolean) {
  const about = { label: `${isHere ? 'Check-in' : 'Undoing the check-in'} of ${name}`, refreshes };
  const route = isHere ? teamRoutes.checkIn : teamRoutes.undoCheckIn;
  // Several can be on their way, and an answer may be older than the one before it.
  show(id, await sendWrite(route, { params: { id, memberId } }, about), (answer, held) => ({
    ...held,
    checkIns: [
      ...held.checkIns.filter((checkIn) => checkIn.memberId !== memberId),
      ...answer.checkIns.filter((checkIn) => checkIn.memberId === memberId),
    ],
  }));
}

export async function makeSwap(id: string, subId: string, body: Swap, label: string) {
  const about = {
    label,
    refreshes,
    form: `/team/${id}/bench`,
    record: `${id} ${body.onId} for ${body.offId}`,
  };
  show(id, await sendWrite(teamRoutes.swap, { params: { id, subId }, body }, about), whole);
}

export async function undoSwap(id: string, subId: string) {
  const about = { label: 'Undoing the swap', refreshes, form: `/team/${id}/bench` };
  show(id, await sendWrite(teamRoutes.undoSwap, { params: { id, subId } }, about), whole);
}

export async function signOff(id: string, body: RouteInput<typeof teamRoutes.signOff>['body']) {
  const about = {
    label: body.decision === 'disputed' ? 'Dispute' : 'Sign-off',
    refreshes,
    form: `/team/${id}/signoff`,
  };
  show(id, await sendWrite(teamRoutes.signOff, { params: { id }, body }, about), whole);
}

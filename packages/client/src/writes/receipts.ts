import { ALREADY_SETTLED, MAX_SETTLED, receiptRoutes } from '@floodlit/league/receipts';
import { isTransient, NoAnswer, Refused, type Api } from '../http';
import type { Write } from './outbox';

/** Asks what became of the first `MAX_SETTLED` of these writes. One that wasn't saved then never will be. */
export async function settle(api: Pick<Api, 'call'>, writes: Write[]) {
  const asked = writes.slice(0, MAX_SETTLED);
  const { receipts } = await api.call(receiptRoutes.settle, {
    body: { writeIds: asked.map(({ id }) => id) },
  });
  return asked.map((write) => {
    const receipt = receipts.find(({ writeId }) => writeId === write.id);
    if (!receipt) throw new NoAnswer(undefined, 'bad_answer');
    return { ...receipt, write };
  });
}

/** Whether the server turned this request down for what it says, and so applied none of it. */
export const isTurnedDown = (error: unknown): error is Refused =>
  error instanceof Refused && !isTransient(error) && error.code !== ALREADY_SETTLED;

import { parseJson } from '@floodlit/client/http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const Fields = z.record(z.string(), z.unknown());

/** A phone may hold one of these through an upgrade, so every later release must still open this form. */
const StoredWrite = z.object({
  version: z.literal(1),
  id: z.string(),
  memberId: z.string(),
  /** Lowest is sent first. */
  order: z.number(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  params: Fields.optional(),
  body: Fields,
  label: z.string(),
  refreshes: z.array(z.string()),
  /** The server's reason for refusing it, kept until the member has seen it. */
  refusal: z.string().optional(),
});
export type StoredWrite = z.infer<typeof StoredWrite>;

const prefixOf = (memberId: string) => `floodlit.outbox:${memberId}:`;
const keyOf = ({ memberId, id }: StoredWrite) => prefixOf(memberId) + id;

const keysOf = async (memberId: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(memberId)));

export const storedWrite = (fields: object) => StoredWrite.parse({ version: 1, ...fields });

/** A row for each write, so that two browser tabs never overwrite each other's. */
export const outboxDisk = {
  save: (write: StoredWrite) => AsyncStorage.setItem(keyOf(write), JSON.stringify(write)),

  remove: (write: StoredWrite) => AsyncStorage.removeItem(keyOf(write)),

  async load(memberId: string) {
    const rows = await AsyncStorage.multiGet(await keysOf(memberId));
    return rows.flatMap(([, text]) => parseJson(StoredWrite, text) ?? []).sort((a, b) => a.order - b.order);
  },

  async erase(memberId: string) {
    const keys = await keysOf(memberId);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

import { MemberEntry, officeRoutes } from '@floodlit/league/office';
import { api, save, useSeason } from '@/state';

/** A save sends the whole record, whichever fields its form shows. */
const SAVED = [
  'name',
  'email',
  'gender',
  'clubId',
  'position',
  'shirtNumber',
  'role',
  'status',
  'memberNo',
  'photoUrl',
] as const;

/** The props that every EditSheet of a member shares. */
export function useMemberEditing(id: string) {
  const { query } = useSeason();
  return {
    schema: MemberEntry,
    watched: SAVED,
    reload: async () =>
      (await api.call(officeRoutes.members, { query })).members.find((member) => member.id === id),
    onSubmit: (body: MemberEntry) =>
      save(officeRoutes.saveMember, { params: { id }, query, body }, body.name),
  };
}

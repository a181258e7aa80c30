import { z } from 'zod';
import { Member } from '../accounts';
import { defineRoutes, Done, Id, IdParams, Instant } from '../api';

const OwnRequest = z.object({ requestedAt: Instant.nullable() });

const ErasureRequest = z.object({ memberId: Id, name: z.string(), email: z.string(), requestedAt: Instant });
export type ErasureRequest = z.infer<typeof ErasureRequest>;

export const erasureRoutes = defineRoutes({
  ownRequest: {
    method: 'GET',
    path: '/me/erasure',
    summary: 'When the caller asked for their account to be erased, if they have',
    access: 'account',
    answer: OwnRequest,
  },
  request: {
    method: 'PUT',
    path: '/me/erasure',
    summary: "Ask the admin to erase the caller's account; asking again keeps the first date",
    access: 'account',
    answer: OwnRequest,
  },
  withdraw: {
    method: 'DELETE',
    path: '/me/erasure',
    summary: "Withdraw the caller's request to be erased",
    access: 'account',
    answer: OwnRequest,
  },
  requests: {
    method: 'GET',
    path: '/admin/erasures',
    summary: 'The accounts that ask to be erased, of any season, oldest request first',
    access: 'admin',
    answer: z.object({ requests: z.array(ErasureRequest) }),
    follows: ['erasures', 'members'],
  },
  erase: {
    method: 'DELETE',
    path: '/admin/members/:id',
    summary: 'Erase a member for good; their matches keep a "Former member"',
    access: 'admin',
    params: IdParams,
    answer: Done,
  },
  memberData: {
    method: 'GET',
    path: '/admin/members/:id/data',
    summary: 'All that the league holds about one member, with the private notes by or about them',
    access: 'admin',
    params: IdParams,
    answer: z.object({
      member: Member,
      /** An uploaded photo, as a data URL. */
      photo: z.string().nullable(),
      records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
      /** By id, the name of each member, club, match, season and event in the records. */
      names: z.record(z.string(), z.string()),
    }),
  },
});

import { leadsClub, type Member } from '@floodlit/league/accounts';
import type { Access } from '@floodlit/league/api';
import type { FastifyRequest } from 'fastify';
import { forbidden, Refusal } from '../../platform/http/refusal';

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^bearer /i.test(headers.authorization ?? '') ? headers.authorization?.slice('bearer '.length) : undefined;

export function demandAccess(member: Member, access: Access) {
  if (access === 'public' || access === 'account') return;
  if (member.status !== 'approved') {
    throw new Refusal(403, 'not_approved', "The league hasn't approved your account.");
  }
  if (access === 'admin' && member.role !== 'admin') throw forbidden('Only the league admin can do this.');
  if (access === 'captain' && !leadsClub(member)) {
    throw forbidden("Only a club's captain or vice-captain can do this.");
  }
}

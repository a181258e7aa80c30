import type { Gender, MemberStatus, Position, Role } from '@floodlit/league/accounts';
import { WebUrl } from '@floodlit/league/api';
import type { Club } from '@floodlit/league/clubs';
import { fromTenths, MAX_PRICE_TENTHS, MIN_PRICE_TENTHS } from '@floodlit/league/fantasy';
import { MemberEntry, ShirtNumber } from '@floodlit/league/office';
import { z } from 'zod';
import { choice, clubAmong, numeric } from './cells';

const [LOWEST, HIGHEST] = [fromTenths(MIN_PRICE_TENTHS), fromTenths(MAX_PRICE_TENTHS)];
const PRICE = `The price must be from ${LOWEST.toFixed(1)} to ${HIGHEST.toFixed(1)}, in steps of 0.1.`;
const Price = z.number(PRICE).min(LOWEST, PRICE).max(HIGHEST, PRICE).multipleOf(0.1, PRICE);

const MemberNumber = MemberEntry.shape.memberNo.refine(
  (text = '') => !/^\d([.,]\d+)?E\+\d+$/.test(text),
  'The spreadsheet has rounded this number. Format its column as text.',
);

/** Only the address is always needed: a known member keeps whatever a row leaves empty. */
export const memberCells = (clubs: Club[]) => ({
  name: MemberEntry.shape.name.optional(),
  email: MemberEntry.shape.email,
  gender: choice<Gender>('gender', {
    M: ['Male', 'man', 'men'],
    F: ['Female', 'woman', 'women', 'W'],
  }).optional(),
  club: clubAmong(clubs).optional(),
  position: choice<Position>('position', {
    GK: ['Goalkeeper', 'keeper', 'goalie'],
    DEF: ['Defender', 'defence', 'defense', 'DF'],
    MID: ['Midfielder', 'midfield', 'MF'],
    FWD: ['Forward', 'striker', 'attacker', 'FW'],
  }).optional(),
  role: choice<Role>('role', {
    member: ['Member', 'player'],
    captain: ['Captain'],
    vice: ['Vice-captain'],
    admin: ['Admin'],
  }).optional(),
  status: choice<MemberStatus>('status', {
    approved: ['Approved'],
    pending: ['Pending'],
    rejected: ['Rejected'],
  }).optional(),
  member_no: MemberNumber,
  photo_url: WebUrl.optional(),
  price: numeric(Price, /\p{Sc}|m$/giu).optional(),
  shirt_no: numeric(ShirtNumber, /^(#|no\.?)/i).optional(),
});

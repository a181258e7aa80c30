import { z } from 'zod';
import { defineRoutes, IdParams, InSeason } from '../api';

const csv = {
  method: 'GET',
  access: 'admin',
  answerType: 'text/csv',
  answer: z.instanceof(Uint8Array),
} as const;
const ofSeason = { ...csv, query: InSeason };

export const exportRoutes = defineRoutes({
  members: { ...ofSeason, path: '/admin/export/members', summary: "A season's members, as CSV" },
  clubs: { ...ofSeason, path: '/admin/export/clubs', summary: "A season's clubs, as CSV" },
  fixtures: {
    ...ofSeason,
    path: '/admin/export/fixtures',
    summary: "A season's fixtures and results, as CSV",
  },
  table: { ...ofSeason, path: '/admin/export/table', summary: "A season's table, as CSV" },
  stats: { ...ofSeason, path: '/admin/export/stats', summary: "Each player's totals in a season, as CSV" },
  guests: {
    ...csv,
    path: '/admin/export/events/:id/guests',
    params: IdParams,
    summary: "An event's guests, as CSV",
  },
});

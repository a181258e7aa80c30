import type { Kit } from '@floodlit/league/clubs';
import { sql } from 'drizzle-orm';
import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    shortName: text().notNull(),
    crestUrl: text(),
    kit: jsonb().$type<Kit>().notNull(),
  },
  () => [uniqueIndex('club_name').on(sql`lower(name)`)],
);

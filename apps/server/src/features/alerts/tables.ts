import { MatchAlert } from '@floodlit/league/alerts';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../../records/members/tables';
import { instant, oneOf } from '../../platform/database/columns';
import { matches } from '../../records/matches/tables';
import { sessions } from '../../records/members/loginTables';

const toggle = () => boolean().notNull().default(false);

export const alertPrefs = pgTable('alert_prefs', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  t10: toggle(),
  kickoff: toggle(),
  goalFor: toggle(),
  goalAgainst: toggle(),
  cards: toggle(),
  fullTime: toggle(),
});

/** A device's token goes when its session does, however that ends. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
});

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    key: text().notNull().unique('alert_key'),
    kind: oneOf(MatchAlert.shape.kind).notNull(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    /** Those who had this alert on at the time. */
    memberIds: uuid().array().notNull(),
    /** The sessions whose socket has confirmed it, and their members. */
    receivedBy: uuid().array().notNull().default([]),
    /** For a correction, what is left of the alert that it takes back. */
    replaced: jsonb().$type<{ id: string; receivedBy: string[] }>(),
    createdAt: instant().notNull(),
  },
  (table) => [index('alerts_by_age').on(table.createdAt)],
);

export type AlertRow = typeof alerts.$inferSelect;

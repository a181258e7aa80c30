import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { aMatch } from '../matches/tables';
import { aMember } from '../members/tables';

/** The rules that each match started under. The cards of a match without a row earn no ban. */
export const matchBanRules = pgTable('match_ban_rules', {
  matchId: aMatch().primaryKey(),
  sendingOffBan: integer().notNull(),
  yellowsPerBan: integer().notNull(),
});

/** The admin's own bans, and their changes to those that cards earned. */
export const banRulings = pgTable(
  'ban_rulings',
  {
    /** For a ban that a card earned, the card's id. */
    id: uuid().notNull(),
    memberId: aMember(),
    /** Null for a ban that a card earned. */
    startsAt: instant(),
    matchCount: integer('matches').notNull(),
    reason: text().notNull(),
    liftedAt: instant(),
  },
  // A card that is given to another player leaves its ruling behind.
  (table) => [primaryKey({ columns: [table.memberId, table.id] })],
);

import { openPostgres } from '../platform/database/postgres';
import type { Settings } from '../platform/settings';
import { blame } from './failure';

export const openDatabase = ({ DATABASE_URL }: Settings) =>
  openPostgres(DATABASE_URL).catch(blame("Can't use the database in DATABASE_URL"));

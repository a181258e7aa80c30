import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { pictures } from './tables';

export async function readPicture(db: Database, url: string | null) {
  const [picture] = url ? await db.select().from(pictures).where(eq(pictures.url, url)) : [];
  return picture;
}

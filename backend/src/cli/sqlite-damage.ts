import { sql } from 'kysely';
import type { Reader } from '../common/database/database';

/** What SQLite finds wrong with the structure of its own file. */
export async function sqliteDamage(tx: Reader): Promise<string[]> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(10)`.execute(tx);
  return rows.map((row) => row.quick_check).filter((finding) => finding !== 'ok');
}

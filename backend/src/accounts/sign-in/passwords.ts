import { hash, verify } from '@node-rs/argon2';
import type { UserRow } from '../../common/database/tables';

/** Keyboards differ in how they compose accented letters. */
const composed = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(composed(password));

export async function hasPassword(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, composed(password));
  // The same work for an unknown identifier, so that timing does not tell which ones exist.
  await hashPassword(password);
  return false;
}

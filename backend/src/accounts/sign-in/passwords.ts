import { normalizeIP } from '@fastify/rate-limit';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { UserRow } from '../../common/database/tables';
import type { Visitor } from '../../common/services';
import { takingTurns } from '../../common/turns';

/** Node has four threads for such work. Images take at most the other two. */
const AT_ONCE = 2;
const [ownTurn, threads] = [takingTurns(AT_ONCE), pLimit(AT_ONCE)];

const inTurn = <T>({ address }: Visitor, work: () => Promise<T>) =>
  ownTurn(normalizeIP(address), () => threads(work));

/** Keyboards differ in how they compose accented letters. */
const composed = (password: string) => password.normalize('NFKC');

export const hashPassword = (visitor: Visitor, password: string) =>
  inTurn(visitor, () => hash(composed(password)));

export async function hasPassword(
  visitor: Visitor,
  user: UserRow | undefined,
  password: string,
): Promise<boolean> {
  const stored = user?.passwordHash;
  if (stored) return inTurn(visitor, () => verify(stored, composed(password)));
  // The same work for an unknown identifier, so that timing does not tell which ones exist.
  await hashPassword(visitor, password);
  return false;
}

import { sql } from 'kysely';
import { createHmac } from 'node:crypto';
import { MINUTE_MS, instantFrom } from './clock';
import { Refusal } from './errors';
import type { Visitor } from './services';

interface Allowance {
  name: string;
  most: number;
  minutes: number;
}

const guesses = (name: string): Allowance => ({ name, most: 10, minutes: 15 });

export const PASSWORD_GUESSES = guesses('wrong passwords');
export const RECOVERY_GUESSES = guesses('wrong recovery codes');
export const INVITE_GUESSES = guesses('wrong invite codes');
export const SIGN_UPS: Allowance = { name: 'sign-ups from this address', most: 200, minutes: 60 };

/** Keyed, so that the table holds no identifier and no address. */
function keyOf(visitor: Visitor, allowance: Allowance, account: string): string {
  const subject = JSON.stringify([allowance.name, account, visitor.address]);
  return createHmac('sha256', visitor.signingKey).update(subject).digest('base64url');
}

/** Counts one attempt in the database, which all processes share, and refuses it past the allowance. */
export async function spendAttempt(visitor: Visitor, allowance: Allowance, account = ''): Promise<void> {
  const { db, clock } = visitor;
  const { count, endsAt } = await db.write(async (tx) => {
    await tx.deleteFrom('attempts').where('endsAt', '<=', instantFrom(clock)).execute();
    const endsAt = instantFrom(clock, allowance.minutes * MINUTE_MS);
    return tx
      .insertInto('attempts')
      .values({ key: keyOf(visitor, allowance, account), count: 1, endsAt })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`attempts.count + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (count <= allowance.most) return;
  const retryAfterSeconds = Math.max(1, Math.ceil((Date.parse(endsAt) - clock().getTime()) / 1000));
  const limit = `the limit is ${allowance.most} in ${allowance.minutes} minutes`;
  throw new Refusal(
    'rate_limited',
    `Too many ${allowance.name}: ${limit}. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
    { retryAfterSeconds },
  );
}

/**
 * Runs `guess`, which answers undefined when wrong. The attempt is counted first and given back when right,
 * so that guesses sent together cannot pass the limit.
 */
export async function limitGuessing<T>(
  visitor: Visitor,
  allowance: Allowance,
  account: string,
  guess: () => Promise<T | undefined>,
): Promise<T | undefined> {
  await spendAttempt(visitor, allowance, account);
  const result = await guess();
  if (result === undefined) return undefined;
  await visitor.db.write((tx) =>
    tx
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('key', '=', keyOf(visitor, allowance, account))
      .execute(),
  );
  return result;
}

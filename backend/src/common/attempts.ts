import { msg, type Phrase } from '@fundbook/shared';
import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import { createHmac } from 'node:crypto';
import { MINUTE_MS, instantFrom } from './clock';
import type { Writer } from './database/database';
import { Refusal } from './errors';
import type { Visitor } from './services';

export interface Allowance {
  name: string;
  most: number;
  minutes: number;
  refusal(limit: Phrase): Phrase;
}

const guesses = (name: string, refusal: Allowance['refusal']): Allowance => ({
  name,
  most: 10,
  minutes: 15,
  refusal,
});

export const PASSWORD_GUESSES = guesses('wrong passwords', (limit) =>
  msg('Too many wrong passwords: {limit}', { limit }),
);
export const RECOVERY_GUESSES = guesses('wrong recovery codes', (limit) =>
  msg('Too many wrong recovery codes: {limit}', { limit }),
);
export const INVITE_GUESSES = guesses('wrong invite codes', (limit) =>
  msg('Too many wrong invite codes: {limit}', { limit }),
);
export const SIGN_UPS: Allowance = {
  name: 'sign-ups from this address',
  most: 200,
  minutes: 60,
  refusal: (limit) => msg('Too many sign-ups from this address: {limit}', { limit }),
};

/** Keyed, so that the table holds no identifier and no address. */
const disguised = ({ signingKey }: Visitor, ...subject: string[]) =>
  createHmac('sha256', signingKey).update(JSON.stringify(subject)).digest('hex');

function keyOf(visitor: Visitor, { name }: Allowance, account: string): string {
  // One IPv6 customer holds a whole /64, so that counts as one address.
  return disguised(visitor, name, account) + disguised(visitor, name, account, normalizeIP(visitor.address));
}

/** Ends an account's lock-out, at every address. */
export async function forgetAttempts(tx: Writer, visitor: Visitor, { name }: Allowance, account: string) {
  await tx
    .deleteFrom('attempts')
    .where('key', 'like', `${disguised(visitor, name, account)}%`)
    .execute();
}

function tooMany({ most, minutes, refusal }: Allowance, waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const limit = msg('the limit is {most} in {minutes} minutes. Try again in {wait} min.', {
    most,
    minutes,
    wait: Math.ceil(retryAfterSeconds / 60),
  });
  return new Refusal('rate_limited', refusal(limit), { retryAfterSeconds });
}

/** Counts one attempt in the database, which all processes share, and refuses it past the allowance. */
export async function spendAttempt(visitor: Visitor, allowance: Allowance, account = ''): Promise<void> {
  const { db, clock } = visitor;
  await db.write(async (tx) => {
    const key = keyOf(visitor, allowance, account);
    await tx.deleteFrom('attempts').where('endsAt', '<=', instantFrom(clock)).execute();
    // A count that ends later than a new one would was begun by a clock that was ahead.
    const tooLate = instantFrom(clock, (allowance.minutes + 1) * MINUTE_MS);
    await tx.deleteFrom('attempts').where('key', '=', key).where('endsAt', '>', tooLate).execute();
    const { count, endsAt } = await tx
      .insertInto('attempts')
      .values({
        key,
        count: 1,
        endsAt: instantFrom(clock, allowance.minutes * MINUTE_MS),
      })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`attempts.count + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
    // Refusing undoes the count, or a burst of right passwords would lock their owner out.
    if (count > allowance.most) throw tooMany(allowance, Date.parse(endsAt) - clock().getTime());
  });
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

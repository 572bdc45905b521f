import { DELETED_USER_NAME, UNNAMED_USER_NAME, type User } from '@fundbook/shared';
import { sql } from 'kysely';
import { instantFrom, type Clock } from '../common/clock';
import type { Reader, Writer } from '../common/database/database';
import type { UserRow } from '../common/database/tables';
import { signedOut } from '../common/errors';

export function isPremium(user: Pick<UserRow, 'premiumUntil'>, clock: Clock): boolean {
  return user.premiumUntil !== null && user.premiumUntil > instantFrom(clock);
}

export function toUser(row: UserRow, clock: Clock): User {
  const { id, displayName, defaultCurrency, premiumUntil, createdAt } = row;
  const plan = isPremium(row, clock) ? 'premium' : 'free';
  return {
    id,
    identifier: row.identifier ?? '',
    displayName,
    defaultCurrency,
    plan,
    premiumUntil,
    recoveryCodeConfirmed: row.unconfirmedCodeAt === null,
    createdAt,
  };
}

export function loadUser(tx: Reader, userId: string): Promise<UserRow> {
  return tx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/**
 * Locks a living user's row, so that their plan limits and their account's deletion cannot race this write.
 * Lock users before funds, always, or two writes can deadlock.
 */
export function lockUser(tx: Writer, userId: string, missing: () => Error = signedOut): Promise<UserRow> {
  return tx
    .updateTable('users')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', userId)
    .where('identifier', 'is not', null)
    .returningAll()
    .executeTakeFirstOrThrow(missing);
}

/** The name that other people see for the user whose id is in this column. */
export function nameOfUser(idColumn: string) {
  return sql<string>`(
    select case when named.identifier is null then ${sql.lit(DELETED_USER_NAME)}
      else coalesce(named."displayName", ${sql.lit(UNNAMED_USER_NAME)}) end
    from users as named where named.id = ${sql.ref(idColumn)})`;
}

import { bareCode, msg, type User } from '@fundbook/shared';
import { createHmac, randomUUID } from 'node:crypto';
import { instantFrom } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import type { UserRow } from '../../common/database/tables';
import { invalidField } from '../../common/errors';
import { createOnce, keyInUse } from '../../common/request-keys';
import { codeFrom, fingerprint } from '../../common/secrets';
import type { Caller, Visitor } from '../../common/services';
import { toUser } from '../../ledger/users';

const CODE_LENGTH = 20;

export const recoveryHashOf = (code: string) => fingerprint(bareCode(code));

/** Made from the request's key, which is not stored, so only a repeat of that request can have it made again. */
function codeFor({ signingKey, keyed }: Visitor, seed: string): string {
  const bytes = createHmac('sha256', signingKey).update(`recovery code ${seed} ${keyed?.key}`).digest();
  return codeFrom(bytes, CODE_LENGTH).replace(/(.{4})(?=.)/g, '$1-');
}

/** Gives an account a new recovery code, which `store` writes. A repeat answers the same code, while it works. */
export function issueRecoveryCode(
  visitor: Visitor,
  { identifier, willConfirm }: { identifier: string; willConfirm?: boolean },
  store: (tx: Writer, code: Pick<UserRow, 'recoveryHash' | 'unconfirmedCodeAt'>) => Promise<unknown>,
): Promise<{ user: UserRow; recoveryCode: string }> {
  return createOnce(
    visitor,
    async (tx, seed) => {
      const recoveryCode = codeFor(visitor, seed);
      const user = await tx
        .selectFrom('users')
        .selectAll()
        .where('identifier', '=', identifier)
        .where('recoveryHash', '=', recoveryHashOf(recoveryCode))
        .executeTakeFirstOrThrow(keyInUse);
      return { user, recoveryCode };
    },
    async (tx) => {
      const seed = randomUUID();
      await store(tx, {
        recoveryHash: recoveryHashOf(codeFor(visitor, seed)),
        unconfirmedCodeAt: willConfirm ? instantFrom(visitor.clock) : null,
      });
      return seed;
    },
  );
}

/** Takes the code itself, so that nobody confirms one that has been replaced meanwhile. */
export function confirmRecoveryCode({ db, userId, clock }: Caller, recoveryCode: string): Promise<User> {
  return db.write(async (tx) => {
    const user = await tx
      .updateTable('users')
      .set({ unconfirmedCodeAt: null })
      .where('id', '=', userId)
      .where('recoveryHash', '=', recoveryHashOf(recoveryCode))
      .returningAll()
      .executeTakeFirstOrThrow(() =>
        invalidField('recoveryCode', msg('A newer recovery code has replaced this one.')),
      );
    tx.announce({ type: 'user', userId, message: { type: 'account' } });
    return toUser(user, clock);
  });
}

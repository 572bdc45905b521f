import {
  bareCode,
  caseless,
  type Credentials,
  type PasswordChangeInput,
  type RecoverInput,
  type SignedIn,
  type SignedUp,
} from '@fundbook/shared';
import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import {
  PASSWORD_GUESSES,
  RECOVERY_GUESSES,
  SIGN_UPS,
  limitGuessing,
  spendAttempt,
} from '../../common/attempts';
import { instantFrom } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import { Refusal, invalidField } from '../../common/errors';
import { fingerprint, randomCode } from '../../common/secrets';
import type { Caller, Visitor } from '../../common/services';
import { endSessions, startSession } from './sessions';
import { loadUser, lockUser } from '../../ledger/users';

/** Keyboards differ in how they compose accented letters. */
const hashPassword = (password: string) => hash(password.normalize('NFKC'));

function newRecovery() {
  const code = randomCode(20);
  return { recoveryCode: code.replace(/(.{4})(?=.)/g, '$1-'), recoveryHash: fingerprint(code) };
}

function findByIdentifier({ db }: Visitor, identifier: string) {
  return db.direct.selectFrom('users').selectAll().where('identifier', '=', identifier).executeTakeFirst();
}

function userWithPassword(visitor: Visitor, identifier: string, password: string) {
  return limitGuessing(visitor, PASSWORD_GUESSES, identifier, async () => {
    const user = await findByIdentifier(visitor, identifier);
    if (user?.passwordHash)
      return (await verify(user.passwordHash, password.normalize('NFKC'))) ? user : undefined;
    // The same work for an unknown identifier, so that timing does not tell which ones exist.
    await hashPassword(password);
    return undefined;
  });
}

export async function signUp(visitor: Visitor, { identifier, password }: Credentials): Promise<SignedUp> {
  await spendAttempt(visitor, SIGN_UPS);
  const passwordHash = await hashPassword(password);
  const { recoveryCode, recoveryHash } = newRecovery();
  const message = 'This username or email already has an account';
  return visitor.db.write(async (tx) => {
    const user = await tx
      .insertInto('users')
      .values({
        id: randomUUID(),
        identifier: caseless(identifier),
        passwordHash,
        recoveryHash,
        defaultCurrency: 'USD',
        createdAt: instantFrom(visitor.clock),
      })
      .onConflict((conflict) => conflict.column('identifier').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('taken', message, { fields: { identifier: message } }));
    return { ...(await startSession(tx, visitor, user)), recoveryCode };
  });
}

export async function signIn(visitor: Visitor, { identifier, password }: Credentials): Promise<SignedIn> {
  const wrong = () => new Refusal('unauthenticated', 'Wrong username, email or password.');
  const checked = await userWithPassword(visitor, caseless(identifier), password);
  if (!checked) throw wrong();
  return visitor.db.write(async (tx) => {
    const user = await lockUser(tx, checked.id, wrong);
    if (user.passwordHash !== checked.passwordHash) throw wrong();
    return startSession(tx, visitor, user);
  });
}

export async function recoverAccount(visitor: Visitor, input: RecoverInput): Promise<SignedUp> {
  const wrong = () => new Refusal('unauthenticated', 'Wrong username, email or recovery code.');
  const identifier = caseless(input.identifier);
  const usedHash = fingerprint(bareCode(input.recoveryCode));
  const checked = await limitGuessing(visitor, RECOVERY_GUESSES, identifier, async () => {
    const user = await findByIdentifier(visitor, identifier);
    return user?.recoveryHash === usedHash ? user : undefined;
  });
  if (!checked) throw wrong();

  const passwordHash = await hashPassword(input.password);
  const { recoveryCode, recoveryHash } = newRecovery();
  return visitor.db.write(async (tx) => {
    const user = await tx
      .updateTable('users')
      .set({ passwordHash, recoveryHash })
      .where('id', '=', checked.id)
      .where('recoveryHash', '=', usedHash)
      .returningAll()
      .executeTakeFirstOrThrow(wrong);
    await endSessions(tx, user.id);
    return { ...(await startSession(tx, visitor, user)), recoveryCode };
  });
}

/**
 * Checks the caller's password, and answers the function that takes their row for a change that depends on
 * it. Wrong is a 400 and not a 401, which would have the app refresh its token and send the guess again.
 */
async function confirmPassword(caller: Caller, password: string) {
  const wrong = () => invalidField('currentPassword', 'This is not your current password');
  const { identifier } = await loadUser(caller.db.direct, caller.userId);
  const checked = await userWithPassword(caller, identifier ?? '', password);
  if (!checked) throw wrong();
  return async (tx: Writer) => {
    if ((await lockUser(tx, caller.userId)).passwordHash !== checked.passwordHash) throw wrong();
  };
}

export async function changePassword(caller: Caller, input: PasswordChangeInput): Promise<void> {
  const lockConfirmedUser = await confirmPassword(caller, input.currentPassword);
  const passwordHash = await hashPassword(input.password);
  await caller.db.write(async (tx) => {
    await lockConfirmedUser(tx);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
    await endSessions(tx, caller.userId, { except: caller.sessionId });
  });
}

export async function replaceRecoveryCode(caller: Caller, currentPassword: string) {
  const lockConfirmedUser = await confirmPassword(caller, currentPassword);
  const { recoveryCode, recoveryHash } = newRecovery();
  await caller.db.write(async (tx) => {
    await lockConfirmedUser(tx);
    await tx.updateTable('users').set({ recoveryHash }).where('id', '=', caller.userId).execute();
  });
  return { recoveryCode };
}

import {
  caseless,
  msg,
  type Credentials,
  type PasswordChangeInput,
  type PasswordCheckInput,
  type RecoverInput,
  type SignUpInput,
  type SignedIn,
  type SignedUp,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import {
  PASSWORD_GUESSES,
  RECOVERY_GUESSES,
  SIGN_UPS,
  forgetAttempts,
  limitGuessing,
  spendAttempt,
  type Allowance,
} from '../../common/attempts';
import { instantFrom } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import type { UserRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import { changeOnce, hasTakenEffect, keyInUse } from '../../common/request-keys';
import type { Caller, Visitor } from '../../common/services';
import { loadUser, lockUser } from '../../ledger/users';
import { admit, requireFirst } from './admission';
import { hasPassword, hashPassword } from './passwords';
import { issueRecoveryCode, recoveryHashOf } from './recovery-codes';
import { endSessions, startSession } from './sessions';

type Proof = (user: UserRow | undefined) => Promise<boolean>;

/** The account with this identifier, if the proof holds for it. One that does not is a wrong guess. */
function provenUser(visitor: Visitor, allowance: Allowance, identifier: string, proof: Proof) {
  return limitGuessing(visitor, allowance, identifier, async () => {
    const user = await visitor.db.direct
      .selectFrom('users')
      .selectAll()
      .where('identifier', '=', identifier)
      .executeTakeFirst();
    return (await proof(user)) ? user : undefined;
  });
}

/** A request that has set a password has used up its own proof. Sent again, that password is its proof. */
function orRepeatSetting(visitor: Visitor, password: string, proof: Proof): Proof {
  return async (user) =>
    (await proof(user)) || ((await hasTakenEffect(visitor)) && hasPassword(visitor, user, password));
}

/** Refuses with `changed` if the password is no longer the one that was checked. */
async function lockProvenUser(tx: Writer, proven: UserRow, changed: () => Error): Promise<UserRow> {
  const user = await lockUser(tx, proven.id, changed);
  if (user.passwordHash !== proven.passwordHash) throw changed();
  return user;
}

function signInProven(visitor: Visitor, proven: UserRow, changed: () => Error): Promise<SignedIn> {
  return visitor.db.write(async (tx) => startSession(tx, visitor, await lockProvenUser(tx, proven, changed)));
}

const userWithPassword = (visitor: Visitor, { identifier, password }: Credentials) =>
  provenUser(visitor, PASSWORD_GUESSES, caseless(identifier), (user) => hasPassword(visitor, user, password));

export async function signUp(visitor: Visitor, input: SignUpInput): Promise<SignedUp> {
  const { asFirst } = await admit(visitor, input.inviteCode);
  await spendAttempt(visitor, SIGN_UPS);
  const identifier = caseless(input.identifier);
  const passwordHash = await hashPassword(visitor, input.password);
  const message = msg('This username or email already has an account');
  const { user, recoveryCode } = await issueRecoveryCode(
    visitor,
    { ...input, identifier },
    async (tx, code) => {
      if (asFirst) await requireFirst(tx);
      await tx
        .insertInto('users')
        .values({
          id: randomUUID(),
          identifier,
          passwordHash,
          ...code,
          defaultCurrency: 'USD',
          createdAt: instantFrom(visitor.clock),
        })
        .onConflict((conflict) => conflict.column('identifier').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('taken', message, { fields: { identifier: message } }));
    },
  );
  if (visitor.keyed?.isRepeat && !(await userWithPassword(visitor, input))) throw keyInUse();
  return { ...(await signInProven(visitor, user, keyInUse)), recoveryCode };
}

export async function signIn(visitor: Visitor, credentials: Credentials): Promise<SignedIn> {
  const wrong = () => new Refusal('unauthenticated', msg('Wrong username, email or password.'));
  const proven = await userWithPassword(visitor, credentials);
  if (!proven) throw wrong();
  return signInProven(visitor, proven, wrong);
}

/** A repeat that fails its proof has another password than the first request had. */
const refusalOf = async (visitor: Visitor, wrong: () => Refusal) =>
  (await hasTakenEffect(visitor)) ? keyInUse() : wrong();

export async function recoverAccount(visitor: Visitor, input: RecoverInput): Promise<SignedUp> {
  const wrong = () => new Refusal('unauthenticated', msg('Wrong username, email or recovery code.'));
  const identifier = caseless(input.identifier);
  const usedHash = recoveryHashOf(input.recoveryCode);
  const proof = orRepeatSetting(visitor, input.password, async (user) => user?.recoveryHash === usedHash);
  const proven = await provenUser(visitor, RECOVERY_GUESSES, identifier, proof);
  if (!proven) throw await refusalOf(visitor, wrong);

  const passwordHash = await hashPassword(visitor, input.password);
  const issued = await issueRecoveryCode(visitor, { ...input, identifier }, async (tx, code) => {
    await tx
      .updateTable('users')
      .set({ passwordHash, ...code })
      .where('id', '=', proven.id)
      .where('recoveryHash', '=', usedHash)
      .returning('id')
      .executeTakeFirstOrThrow(wrong);
    await endSessions(tx, proven.id);
    await forgetAttempts(tx, visitor, PASSWORD_GUESSES, identifier);
  });
  return { ...(await signInProven(visitor, issued.user, wrong)), recoveryCode: issued.recoveryCode };
}

/** A 400 and not a 401, which would have the app refresh its token and send the guess again. */
const wrongPassword = () => invalidField('currentPassword', msg('This is not your current password'));

async function proveCaller(caller: Caller, proof: Proof) {
  const identifier = (await loadUser(caller.db.direct, caller.userId)).identifier ?? '';
  const proven = await provenUser(caller, PASSWORD_GUESSES, identifier, proof);
  if (!proven) throw await refusalOf(caller, wrongPassword);
  return { ...proven, identifier };
}

export async function changePassword(caller: Caller, input: PasswordChangeInput): Promise<void> {
  const proof = orRepeatSetting(caller, input.password, (user) =>
    hasPassword(caller, user, input.currentPassword),
  );
  const proven = await proveCaller(caller, proof);
  const passwordHash = await hashPassword(caller, input.password);
  await changeOnce(caller, async (tx) => {
    await lockProvenUser(tx, proven, wrongPassword);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
    await endSessions(tx, caller.userId, { except: caller.sessionId });
  });
}

export async function replaceRecoveryCode(caller: Caller, input: PasswordCheckInput) {
  const proven = await proveCaller(caller, (user) => hasPassword(caller, user, input.currentPassword));
  const { identifier } = proven;
  const { recoveryCode } = await issueRecoveryCode(caller, { ...input, identifier }, async (tx, code) => {
    await lockProvenUser(tx, proven, wrongPassword);
    await tx.updateTable('users').set(code).where('id', '=', caller.userId).execute();
  });
  return { recoveryCode };
}

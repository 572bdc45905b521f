import { msg, type Phrase } from '@fundbook/shared';
import { sql } from 'kysely';
import { INVITE_GUESSES, limitGuessing } from '../../common/attempts';
import { instantFrom } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal } from '../../common/errors';
import { hasTakenEffect } from '../../common/request-keys';
import type { Visitor } from '../../common/services';

const notInvited = (why: Phrase) => new Refusal('forbidden', why, { fields: { inviteCode: why } });
const codeNeeded = () => notInvited(msg('You need an invite code to sign up on this server'));

async function hasAccounts(tx: Reader): Promise<boolean> {
  const living = tx.selectFrom('users').select('id').where('identifier', 'is not', null).limit(1);
  return Boolean(await living.executeTakeFirst());
}

function findOpenInvite({ db, clock }: Visitor, code: string) {
  return db.direct
    .selectFrom('invites')
    .innerJoin('funds', 'funds.id', 'invites.fundId')
    .select('code')
    .where('code', '=', code)
    .where('expiresAt', '>', instantFrom(clock))
    .where('funds.status', '=', 'active')
    .where((invite) => invite('personId', 'is', null).or('usedCount', '=', 0))
    .executeTakeFirst();
}

/** Refuses a sign-up that this server does not take. One let in as the first must also pass `requireFirst`. */
export async function admit(visitor: Visitor, inviteCode?: string | null): Promise<{ asFirst: boolean }> {
  if (!visitor.isInviteOnly || (await hasTakenEffect(visitor))) return { asFirst: false };
  if (!(await hasAccounts(visitor.db.direct))) return { asFirst: true };
  if (!inviteCode) throw codeNeeded();
  const invite = await limitGuessing(visitor, INVITE_GUESSES, '', () => findOpenInvite(visitor, inviteCode));
  if (!invite) throw notInvited(msg('Invite invalid or expired'));
  return { asFirst: false };
}

/** Of several who find the server empty at once, only one is its first account. */
export async function requireFirst(tx: Writer): Promise<void> {
  if (tx.engine === 'postgres') await sql`lock table users in share row exclusive mode`.execute(tx);
  if (await hasAccounts(tx)) throw codeNeeded();
}

import { msg, type SignedIn } from '@fundbook/shared';
import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, instantFrom, type Clock } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { isOutage } from '../../common/database/outages';
import type { UserRow } from '../../common/database/tables';
import { Refusal, signedOut } from '../../common/errors';
import { fingerprint } from '../../common/secrets';
import type { Services } from '../../common/services';
import { issueAccessToken } from './access-tokens';
import { loadUser, lockUser, toUser } from '../../ledger/users';

export const REFRESH_LIFETIME_MS = 60 * DAY_MS;
/** A replaced token works this long in any case, for a second tab that was refreshing at the same moment. */
const GRACE_MS = 30_000;

async function issueTokens(
  tx: Writer,
  services: Services,
  user: UserRow,
  sessionId: string,
  generation: number,
) {
  const refreshToken = randomBytes(32).toString('base64url');
  const createdAt = instantFrom(services.clock);
  await tx
    .insertInto('refreshTokens')
    .values({ hash: fingerprint(refreshToken), sessionId, generation, createdAt, replacedAt: null })
    .execute();
  const accessToken = issueAccessToken(services, { userId: user.id, sessionId });
  return { accessToken, refreshToken, user: toUser(user, services.clock) };
}

export async function startSession(tx: Writer, services: Services, user: UserRow): Promise<SignedIn> {
  const now = instantFrom(services.clock);
  await tx.deleteFrom('sessions').where('userId', '=', user.id).where('expiresAt', '<=', now).execute();
  const id = randomUUID();
  const expiresAt = instantFrom(services.clock, REFRESH_LIFETIME_MS);
  await tx.insertInto('sessions').values({ id, userId: user.id, usedGeneration: 0, expiresAt }).execute();
  return issueTokens(tx, services, user, id, 1);
}

/** Ends all of a user's sign-ins, only one, or all but one. Their live connections close. Lock the user first. */
export async function endSessions(
  tx: Writer,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
) {
  let sessions = tx.deleteFrom('sessions').where('userId', '=', userId);
  if (only) sessions = sessions.where('id', '=', only);
  if (except) sessions = sessions.where('id', '!=', except);
  await sessions.execute();
  tx.announce({ type: 'sessions', userId });
}

function findToken(tx: Reader, refreshToken: string) {
  return tx
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .selectAll('refreshTokens')
    .select(['userId', 'usedGeneration'])
    .where('hash', '=', fingerprint(refreshToken))
    .executeTakeFirst();
}

/** Tells a device that its account is gone, which is how it learns of a deletion whose reply was lost. */
async function whySignedOut({ db }: Services, userId: string): Promise<Refusal> {
  const user = await db.direct
    .selectFrom('users')
    .select('identifier')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.identifier !== null) return signedOut();
  return new Refusal('unauthenticated', msg('This account was deleted.'), {
    extra: { accountDeleted: true },
  });
}

type HeldToken = NonNullable<Awaited<ReturnType<typeof findToken>>>;

const hasExpired = ({ createdAt }: HeldToken, clock: Clock) =>
  createdAt <= instantFrom(clock, -REFRESH_LIFETIME_MS);

/** Its successor is in use, so two parties hold this sign-in. */
const looksStolen = ({ generation, usedGeneration, replacedAt, createdAt }: HeldToken, clock: Clock) =>
  generation < usedGeneration && (replacedAt ?? createdAt) < instantFrom(clock, -GRACE_MS);

async function rotate(tx: Writer, services: Services, userId: string, refreshToken: string) {
  const { clock } = services;
  const user = await lockUser(tx, userId);
  const token = await findToken(tx, refreshToken);
  if (!token || hasExpired(token, clock)) return undefined;
  const { sessionId, generation, usedGeneration, replacedAt } = token;
  if (looksStolen(token, clock)) return void (await endSessions(tx, user.id, { only: sessionId }));

  await tx
    .updateTable('refreshTokens')
    .set({ replacedAt: replacedAt ?? instantFrom(clock) })
    .where('hash', '=', token.hash)
    .execute();
  await tx
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .where('createdAt', '<=', instantFrom(clock, -REFRESH_LIFETIME_MS))
    .execute();
  await tx
    .updateTable('sessions')
    .set({
      usedGeneration: Math.max(generation, usedGeneration),
      expiresAt: instantFrom(clock, REFRESH_LIFETIME_MS),
    })
    .where('id', '=', sessionId)
    .execute();
  // A token used in its grace gets a successor of the newest generation, or that one would soon look stolen.
  return issueTokens(tx, services, user, sessionId, Math.max(generation, usedGeneration) + 1);
}

/** While nothing can be written, as on a full disk, a sign-in goes on with the refresh token that it has. */
async function renewAccessAlone(services: Services, refreshToken: string): Promise<SignedIn | undefined> {
  const { db, clock } = services;
  const token = await findToken(db.direct, refreshToken);
  if (!token || hasExpired(token, clock) || looksStolen(token, clock)) return undefined;
  const user = toUser(await loadUser(db.direct, token.userId), clock);
  return { accessToken: issueAccessToken(services, token), refreshToken, user };
}

export async function refreshSession(services: Services, refreshToken = '', userId = ''): Promise<SignedIn> {
  const holder = await findToken(services.db.direct, refreshToken);
  if (!holder) throw await whySignedOut(services, userId);
  const renewed = await services.db
    .write((tx) => rotate(tx, services, holder.userId, refreshToken))
    .catch((error: unknown) => {
      if (!isOutage(error)) throw error;
      return renewAccessAlone(services, refreshToken);
    });
  if (!renewed) throw signedOut();
  return renewed;
}

export async function signOut({ db }: Services, refreshToken = ''): Promise<void> {
  const token = await findToken(db.direct, refreshToken);
  if (!token) return;
  await db.write(async (tx) => {
    await lockUser(tx, token.userId);
    await endSessions(tx, token.userId, { only: token.sessionId });
  });
}

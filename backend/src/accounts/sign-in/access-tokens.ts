import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE_MS } from '../../common/clock';
import { preparedQuery } from '../../common/database/prepared';
import { signedOut } from '../../common/errors';
import type { Services } from '../../common/services';

const LIFETIME_MS = 15 * MINUTE_MS;

export interface SignIn {
  userId: string;
  sessionId: string;
}

export function issueAccessToken({ signingKey, clock }: Services, { userId, sessionId }: SignIn): string {
  const sign = createSigner({ key: signingKey, clockTimestamp: clock().getTime(), expiresIn: LIFETIME_MS });
  return sign({ sub: userId, sid: sessionId });
}

const sessionsById = preparedQuery((tx, [ids = []]) =>
  tx.selectFrom('sessions').select('id').where('id', 'in', ids),
);

/** Makes the function that tells who holds an access token, or refuses with a 401. */
export function createAuthenticator({ signingKey, clock, db }: Services) {
  // Expiry is judged below, by the injected clock.
  const verify = createVerifier({
    key: signingKey,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: true,
  });

  function claimsOf(token: string): { sub: string; sid: string; exp: number } {
    try {
      return verify(token);
    } catch {
      throw signedOut();
    }
  }

  return async (token: string): Promise<SignIn> => {
    const { sub, sid, exp } = claimsOf(token);
    if (exp * 1000 <= clock().getTime()) throw signedOut();
    // Looked up every time, so that a sign-out takes effect at once.
    const [session] = await sessionsById(db.direct, [[sid]]);
    if (!session) throw signedOut();
    return { userId: sub, sessionId: sid };
  };
}

import { accountRoutes, authRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { changePassword, recoverAccount, replaceRecoveryCode, signIn, signUp } from './credentials';
import { confirmRecoveryCode } from './recovery-codes';
import { clearRefreshCookie, presentedRefreshToken, withRefreshCookie } from './refresh-cookie';
import { refreshSession, signOut } from './sessions';

export function serveSignIn(api: Api): void {
  const on = routesTagged(api, 'Accounts');
  on(authRoutes.signUp, async ({ visitor, body }, reply) =>
    withRefreshCookie(reply, await signUp(visitor, body)),
  );
  on(authRoutes.signIn, async ({ visitor, body }, reply) =>
    withRefreshCookie(reply, await signIn(visitor, body)),
  );
  on(authRoutes.refresh, async (request, reply) => {
    const token = presentedRefreshToken(request, request.body?.refreshToken);
    return withRefreshCookie(reply, await refreshSession(request.visitor, token, request.body?.userId));
  });
  on(authRoutes.signOut, async (request, reply) => {
    await signOut(request.visitor, presentedRefreshToken(request, request.body?.refreshToken));
    clearRefreshCookie(reply);
  });
  on(authRoutes.recover, async ({ visitor, body }, reply) =>
    withRefreshCookie(reply, await recoverAccount(visitor, body)),
  );
  on(accountRoutes.confirmRecoveryCode, ({ caller, body }) => confirmRecoveryCode(caller, body.recoveryCode));
  on(accountRoutes.changePassword, ({ caller, body }) => changePassword(caller, body));
  on(accountRoutes.replaceRecoveryCode, ({ caller, body }) => replaceRecoveryCode(caller, body));
}

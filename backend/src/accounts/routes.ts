import {
  passwordChangeInput,
  passwordCheckInput,
  profilePatch,
  recoverInput,
  recoveryCodeSchema,
  refreshInput,
  signInInput,
  signUpInput,
  signedInSchema,
  signedUpSchema,
  userSchema,
} from '@fundbook/shared';
import { NO_CONTENT, OPEN, answers, creates, type Api } from '../common/http/api';
import { changePassword, recoverAccount, replaceRecoveryCode, signIn, signUp } from './credentials';
import { clearRefreshCookie, handOver, presentedRefreshToken } from './refresh-cookie';
import { deleteAccount, editProfile, getAccount } from './service';
import { refreshSession, signOut } from './sessions';

const tags = ['Accounts'];

export function accountRoutes(api: Api): void {
  api.post(
    '/auth/signup',
    {
      config: OPEN,
      schema: { tags, summary: 'Create an account', body: signUpInput, response: creates(signedUpSchema) },
    },
    async ({ visitor, body }, reply) => reply.code(201).send(handOver(reply, await signUp(visitor, body))),
  );

  api.post(
    '/auth/signin',
    {
      config: OPEN,
      schema: { tags, summary: 'Sign in', body: signInInput, response: answers(signedInSchema) },
    },
    async ({ visitor, body }, reply) => handOver(reply, await signIn(visitor, body)),
  );

  api.post(
    '/auth/refresh',
    {
      config: OPEN,
      schema: { tags, summary: 'Renew both tokens', body: refreshInput, response: answers(signedInSchema) },
    },
    async (request, reply) => {
      const token = presentedRefreshToken(request, request.body?.refreshToken);
      return handOver(reply, await refreshSession(request.visitor, token));
    },
  );

  api.post(
    '/auth/signout',
    { config: OPEN, schema: { tags, summary: 'End a sign-in', body: refreshInput, response: NO_CONTENT } },
    async (request, reply) => {
      await signOut(request.visitor, presentedRefreshToken(request, request.body?.refreshToken));
      clearRefreshCookie(reply);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/recover',
    {
      config: OPEN,
      schema: {
        tags,
        summary: 'Reset a password with the recovery code',
        body: recoverInput,
        response: answers(signedUpSchema),
      },
    },
    async ({ visitor, body }, reply) => handOver(reply, await recoverAccount(visitor, body)),
  );

  api.get(
    '/account',
    { schema: { tags, summary: 'Read your account', response: answers(userSchema) } },
    ({ caller }) => getAccount(caller),
  );

  api.patch(
    '/account',
    { schema: { tags, summary: 'Change your profile', body: profilePatch, response: answers(userSchema) } },
    ({ caller, body }) => editProfile(caller, body),
  );

  api.delete(
    '/account',
    { schema: { tags, summary: 'Delete your account', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await deleteAccount(caller);
      return reply.code(204).send();
    },
  );

  api.post(
    '/account/password',
    { schema: { tags, summary: 'Change your password', body: passwordChangeInput, response: NO_CONTENT } },
    async ({ caller, body }, reply) => {
      await changePassword(caller, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/account/recovery-code',
    {
      schema: {
        tags,
        summary: 'Replace your recovery code',
        body: passwordCheckInput,
        response: answers(recoveryCodeSchema),
      },
    },
    ({ caller, body }) => replaceRecoveryCode(caller, body.currentPassword),
  );
}

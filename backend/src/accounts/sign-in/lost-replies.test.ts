import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../testing/client';
import { serverForTests } from '../../testing/server';
import { outcome } from '../../testing/sharing';

const server = serverForTests({ TRUST_PROXY: '127.0.0.1' });
const post = (path, body, headers) => server.anonymous.post(path, body, headers);
const newKey = () => ({ 'idempotency-key': randomUUID() });
const recover = ({ identifier }, recoveryCode, password = 'a new password', headers = {}) =>
  post('/auth/recover', { identifier, recoveryCode, password }, headers);

test('a repeated sign-up needs its password, and answers its code only while that works', async () => {
  const [body, key] = [{ identifier: randomUUID(), password: PASSWORD }, newKey()];
  const { recoveryCode } = (await post('/auth/signup', body, key)).body;
  expect(outcome(await post('/auth/signup', { ...body, password: 'another password' }, key))).toBe(
    '409 taken',
  );
  expect((await post('/auth/signup', body, key)).body.recoveryCode).toBe(recoveryCode);
  const stored = await server.services.db.direct.selectFrom('requestKeys').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(key['idempotency-key']);

  expect(outcome(await recover(body, recoveryCode, PASSWORD))).toBe('200');
  expect(outcome(await post('/auth/signup', body, key))).toBe('409 taken');
});

test('a repeated reset answers the same new code, and the used one works for nobody else', async () => {
  const [person, key] = [await server.signUp(), newKey()];
  const reset = (password, headers) => recover(person, person.recoveryCode, password, headers);
  const together = await Promise.all([reset('a new password', key), reset('a new password', key)]);
  const { body } = await reset('a new password', key);
  expect(together.map((answer) => answer.body.recoveryCode)).toEqual([body.recoveryCode, body.recoveryCode]);
  expect(outcome(await server.as(body.accessToken).get('/account'))).toBe('200');
  expect(outcome(await reset('another password', key))).toBe('409 taken');
  expect(outcome(await reset('a new password', newKey()))).toBe('401 unauthenticated');
  expect(outcome(await recover(person, body.recoveryCode))).toBe('200');
});

test('a repeated password change succeeds, unless it names another password', async () => {
  const [person, key] = [await server.signUp(), newKey()];
  const change = async (password, headers) =>
    outcome(await person.post('/account/password', { currentPassword: PASSWORD, password }, headers));
  expect([await change('a new password', key), await change('a new password', key)]).toEqual(['204', '204']);
  expect(await change('another password', key)).toBe('409 taken');
  expect(await change('a new password', newKey())).toBe('400 invalid');
});

test('a renewed code is the same on a repeat, and unconfirmed until it is sent back', async () => {
  const [person, key] = [await server.signUp(), newKey()];
  const renew = () =>
    person.post('/account/recovery-code', { currentPassword: PASSWORD, willConfirm: true }, key);
  const confirm = (recoveryCode) => person.post('/account/recovery-code/confirm', { recoveryCode });
  const { body } = await renew();
  expect((await renew()).body).toEqual(body);
  expect(outcome(await confirm(person.recoveryCode))).toBe('400 invalid');
  expect(await person.ok('GET', '/account')).toMatchObject({ recoveryCodeConfirmed: false });
  expect((await confirm(body.recoveryCode)).body).toMatchObject({ recoveryCodeConfirmed: true });
});

test("a password reset ends that account's lock-out at every address, and no other's", async () => {
  const people = [await server.signUp(), await server.signUp()];
  const signIn = async ({ identifier }, password) =>
    outcome(await post('/auth/signin', { identifier, password }, { 'x-forwarded-for': '192.0.2.7' }));
  for (let count = 0; count < 10; count++) await Promise.all(people.map((person) => signIn(person, 'wrong')));
  expect(await signIn(people[0], PASSWORD)).toBe('429 rate_limited');
  await recover(people[0], people[0].recoveryCode);
  expect(await signIn(people[0], 'a new password')).toBe('200');
  expect(await signIn(people[1], PASSWORD)).toBe('429 rate_limited');
});

test('a refused refresh tells a deleted account from an ended sign-in', async () => {
  const [gone, signedOut] = [await server.signUp(), await server.signUp()];
  await gone.ok('DELETE', '/account');
  await post('/auth/signout', { refreshToken: signedOut.refreshToken });
  const refresh = ({ refreshToken, id }) => post('/auth/refresh', { refreshToken, userId: id });
  expect(await refresh(gone)).toMatchObject({ status: 401, body: { accountDeleted: true } });
  expect((await refresh(signedOut)).body).toEqual({
    error: expect.objectContaining({ code: 'unauthenticated' }),
  });
});

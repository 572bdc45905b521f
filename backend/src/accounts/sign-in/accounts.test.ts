import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../common/clock';
import { PASSWORD } from '../../testing/client';
import { watchLive } from '../../testing/live-client';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const post = (path, body, headers) => server.anonymous.post(path, body, headers);
const signIn = ({ identifier }, password = PASSWORD) => post('/auth/signin', { identifier, password });
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const isSignedIn = async ({ accessToken }) => (await server.as(accessToken).get('/account')).status === 200;

describe('signing up and in', () => {
  test('an identifier ignores case and outer spaces, and is taken once', async () => {
    const created = await post('/auth/signup', { identifier: ' Noor@Example.org ', password: PASSWORD });
    expect(created).toMatchObject({ status: 201, body: { user: { displayName: null, plan: 'free' } } });
    expect((await signIn({ identifier: 'NOOR@example.ORG' })).body.user.id).toBe(created.body.user.id);
    const again = await post('/auth/signup', { identifier: 'noor@example.org', password: PASSWORD });
    expect(again).toMatchObject({ status: 409, body: { error: { code: 'taken' } } });
  });

  test('bad input names its fields', async () => {
    const { status, body } = await post('/auth/signup', { identifier: ' ', password: 'short' });
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ identifier: 'Required', password: 'Use at least 8 characters' });
  });

  test('a wrong password and an unknown identifier read the same', async () => {
    const wrong = await signIn(await server.signUp(), 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn({ identifier: 'nobody' })).body).toEqual(wrong.body);
  });

  test('guesses stop at ten, also when sent together, and start again after 15 minutes', async () => {
    const person = await server.signUp();
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(person, 'guess')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const locked = await signIn(person);
    expect(locked.status).toBe(429);
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(800);
    server.advanceClock(15 * MINUTE_MS);
    expect((await signIn(person)).status).toBe(200);
  });

  test('a recovery code works once, however it is typed, and ends other sign-ins', async () => {
    const person = await server.signUp();
    const recoveryCode = person.recoveryCode.toLowerCase().replaceAll('-', ' ');
    const input = { identifier: person.identifier, recoveryCode, password: 'a new password' };
    const recovered = await post('/auth/recover', input);
    expect(recovered.status).toBe(200);
    expect(recovered.body.recoveryCode).not.toBe(person.recoveryCode);
    expect([await isSignedIn(person), await isSignedIn(recovered.body)]).toEqual([false, true]);
    expect((await post('/auth/recover', input)).status).toBe(401);
    expect((await signIn(person, 'a new password')).status).toBe(200);
  });

  test('of two password changes at once, only the one that holds succeeds', async () => {
    const person = await server.signUp();
    const passwords = ['the first new one', 'the second new one'];
    const answers = await Promise.all(
      passwords.map((password) => person.post('/account/password', { currentPassword: PASSWORD, password })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
    expect((await signIn(person, passwords[answers.findIndex(({ status }) => status === 204)])).status).toBe(
      200,
    );
  });

  test('a password change keeps only the sign-in that made it', async () => {
    const person = await server.signUp();
    const other = (await signIn(person)).body;
    const wrong = await person.post('/account/password', {
      currentPassword: 'wrong',
      password: 'a new password',
    });
    expect(wrong.body.error.fields).toHaveProperty('currentPassword');
    await person.ok('POST', '/account/password', { currentPassword: PASSWORD, password: 'a new password' });
    expect([await isSignedIn(person), await isSignedIn(other)]).toEqual([true, false]);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes and a refresh token 60 days', async () => {
    const person = await server.signUp();
    server.advanceClock(15 * MINUTE_MS);
    expect(await isSignedIn(person)).toBe(false);
    const renewed = (await refresh(person)).body;
    expect(await isSignedIn(renewed)).toBe(true);
    server.advanceClock(60 * DAY_MS);
    expect((await refresh(renewed)).status).toBe(401);
  });

  test('a replaced token works until its successor is used', async () => {
    const person = await server.signUp();
    await refresh(person);
    server.advanceClock(DAY_MS);
    expect((await refresh(person)).status).toBe(200);
  });

  test('after that it has 30 seconds, and later use ends the sign-in', async () => {
    const first = await server.signUp();
    const third = (await refresh((await refresh(first)).body)).body;
    expect((await refresh(first)).status).toBe(200);
    server.advanceClock(31_000);
    expect((await refresh(first)).status).toBe(401);
    expect([await isSignedIn(third), (await refresh(third)).status]).toEqual([false, 401]);
  });

  test('signing out ends the access token and the live connection at once', async () => {
    const person = await server.signUp();
    const live = await watchLive(server.origin, person);
    expect((await post('/auth/signout', { refreshToken: person.refreshToken })).status).toBe(204);
    expect([await isSignedIn(person), await live.closed]).toEqual([false, 4401]);
  });

  test('a sign-out beside a refresh still ends the sign-in', async () => {
    const account = await server.signUp();
    for (let round = 0; round < 10; round++) {
      const session = (await signIn(account)).body;
      const [renewal, signOut] = await Promise.all([refresh(session), post('/auth/signout', session)]);
      expect([signOut.status, renewal.status < 500, await isSignedIn(session)]).toEqual([204, true, false]);
    }
  });

  test('a browser gets its refresh token as a cookie, which works only with its header', async () => {
    const { identifier } = await server.signUp();
    const mode = { 'fundbook-session': 'cookie' };
    const { body, headers } = await post('/auth/signin', { identifier, password: PASSWORD }, mode);
    expect(body.refreshToken).toBeNull();
    expect(headers.get('set-cookie')).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await post('/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await post('/auth/refresh', {}, { cookie, ...mode })).status).toBe(200);
  });
});

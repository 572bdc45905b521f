import { expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, signUpPerson } from '../../src/testing/client';
import { newInstallation } from '../../src/testing/installation';
import { watchLive } from '../../src/testing/live-client';
import { serverForTests } from '../../src/testing/server';

const server = serverForTests({ LOG_LEVEL: 'silent', RATE_LIMIT_PER_MINUTE: '30' });

test('every kind of reply has the security headers, and a policy that names no other host', async () => {
  for (const path of ['/health', '/funds', '/nothing', '/docs']) {
    const { headers } = await server.anonymous.get(path);
    const directives = headers.get('content-security-policy').split(';');
    expect(directives).toEqual(expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]));
    for (const source of directives.flatMap((directive) => directive.split(' ').slice(1))) {
      expect(source).toMatch(/^('[a-z-]+'|blob:|data:)$/);
    }
    expect(directives.find((directive) => directive.startsWith('script-src'))).not.toMatch(/'unsafe-|data:/);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
  }
});

test('a fault in the server is a plain sentence, with no stack or detail', async () => {
  const person = await server.signUp();
  vi.spyOn(server.services.db, 'write').mockRejectedValueOnce(new TypeError('a private detail'));
  const { status, body } = await person.patch('/account', { displayName: 'Bilal' });
  expect([status, body]).toEqual([
    500,
    { error: { code: 'internal', message: 'Something went wrong on the server. Try again.' } },
  ]);
});

test('requests are limited per user, whichever routes they call', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const [busy, quiet] = [await server.signUp(), await server.signUp()];
  const answers = await Promise.all(
    Array.from({ length: 32 }, (_, index) => busy.get(index % 2 ? '/funds' : '/account')),
  );
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(30);
  const { body, headers } = answers.find(({ status }) => status === 429);
  expect(body.error).toEqual({ code: 'rate_limited', message: expect.stringContaining('30 a minute') });
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await quiet.get('/account')).status).toBe(200);

  // The feed is a read, and writes have an allowance of their own.
  expect((await busy.post('/feeds', { today: '2027-01-05' })).status).toBe(429);
  expect((await busy.patch('/account', { displayName: 'Bilal' })).status).toBe(200);
  const setBack = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 3_600_000);
  expect((await busy.get('/account').finally(() => setBack.mockRestore())).status).toBe(200);
});

test.each([
  ['no proxy is configured', '', 429, false],
  ['another proxy is', '192.0.2.0/24', 429, false],
  ['this proxy is', '192.0.2.0/24, 127.0.0.1', 401, true],
])(
  'forwarded addresses and HTTPS are believed only from a listed proxy: %s',
  async (_, TRUST_PROXY, status, isSecure) => {
    const client = (await (await newInstallation()).start({ TRUST_PROXY })).as();
    const credentials = { identifier: 'amina', password: PASSWORD };
    const { headers } = await client.post('/auth/signup', credentials, {
      'fundbook-session': 'cookie',
      'x-forwarded-proto': 'https',
    });
    expect(/; Secure/.test(headers.get('set-cookie'))).toBe(isSecure);

    const guess = (forwarded) =>
      client.post(
        '/auth/recover',
        { ...credentials, recoveryCode: 'AAAA' },
        { 'x-forwarded-for': forwarded },
      );
    // The proxy adds the true address after whatever the client claimed.
    for (let count = 0; count < 10; count++) await guess(`203.0.113.${count}, 198.51.100.1`);
    expect([(await guess('198.51.100.1')).status, (await guess('198.51.100.2')).status]).toEqual([
      429,
      status,
    ]);
  },
);

test('the fullest log holds no password, token, code, name or search', async () => {
  const running = await (await newInstallation()).start({ LOG_LEVEL: 'debug' });
  const person = await signUpPerson(running.origin, 'Zubaida');
  const fund = await person.createFund();
  const { code } = await person.ok('POST', `/funds/${fund.id}/invites`, { role: 'viewer' });
  await person.ok('GET', `/invites/${code}`);
  await person.ok('GET', `/funds/${fund.id}/entries?q=Pharmacy`);
  await person.get(`/invites/${code}/%E0%A4%A`);
  await person.get(`/../join/${code}.x`);
  await fetch(`${running.origin}/api/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":${PASSWORD}}`,
  });
  const linkSecret = (await person.ok('POST', `/funds/${fund.id}/links`)).path.split('/').pop();
  for (const rest of ['', '.', '/%E0%A4%A', '?yearsBack=x']) await person.get(`/view/${linkSecret}${rest}`);
  await watchLive(running.origin, person);
  await running.stop();

  const log = running.output();
  expect(log).toContain('"route":"/api/invites/:code"');
  const { identifier, accessToken, refreshToken, recoveryCode } = person;
  for (const secret of [
    PASSWORD,
    identifier,
    accessToken,
    refreshToken,
    recoveryCode,
    code,
    linkSecret,
    'Pharmacy',
    'Zubaida',
  ]) {
    expect(log).not.toContain(secret);
  }
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUpPerson } from '../../src/testing/client';
import { newInstallation } from '../../src/testing/installation';
import { withFileSizeLimit } from '../../src/testing/process';

test('a database that cannot grow gives a 503, is still read, keeps its users signed in, and holds no half write', async () => {
  const site = await newInstallation();
  const server = await site.start({}, withFileSizeLimit(1_500_000));
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  const entry = { kind: 'income', amount: '1.00', date: '2027-01-05', note: 'n'.repeat(2000) };

  const answers = [];
  for (let count = 0; count < 80; count++) answers.push(await owner.post(`/funds/${fund.id}/entries`, entry));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 503]));
  const saved = answers.filter(({ status }) => status === 201).length;

  // The first renewals may still fit.
  let session = owner;
  for (let count = 0; count < 20; count++)
    session = await server.as().ok('POST', '/auth/refresh', { refreshToken: session.refreshToken });
  const { refreshToken } = session;
  expect(await server.as().ok('POST', '/auth/refresh', { refreshToken })).toMatchObject({ refreshToken });
  expect((await server.as(session).ok('GET', `/funds/${fund.id}`)).balance).toBe(`${saved}.00`);
  expect((await site.run('check')).stdout).toContain(`${saved} entries and 0 images: no problems`);
});

test('an export and a long report need no room on disk', async () => {
  const site = await newInstallation();
  const roomy = await site.start();
  const owner = await signUpPerson(roomy.origin);
  const fund = await owner.createFund();
  const line = () => ({ product: randomUUID().padEnd(120, '€'), qty: '1', unitPrice: '1' });
  for (let count = 0; count < 25; count++)
    await owner.addEntry(fund, { lineItems: Array.from({ length: 200 }, line) });
  const readAll = (client) =>
    Promise.all(
      ['export', 'reports?group=product&from=2026-12-31'].map((path) =>
        client.ok('GET', `/funds/${fund.id}/${path}`),
      ),
    );

  const [file, report] = await readAll((await site.start({}, withFileSizeLimit(100_000))).as(owner));
  const [wholeFile, wholeReport] = await readAll(owner);
  expect(file.length).toBeGreaterThan(1_000_000);
  expect([file.equals(wholeFile), report]).toEqual([true, wholeReport]);
});

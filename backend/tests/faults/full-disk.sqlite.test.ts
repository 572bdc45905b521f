import { expect, test } from 'vitest';
import { signUpPerson } from '../../src/testing/client';
import { newInstallation } from '../../src/testing/installation';
import { withFileSizeLimit } from '../../src/testing/process';

test('a database that cannot grow gives a 503, is still read, and holds no half write', async () => {
  const site = await newInstallation();
  const server = await site.start({}, withFileSizeLimit(1_500_000));
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  const entry = { kind: 'income', amount: '1.00', date: '2027-01-05', note: 'n'.repeat(2000) };

  const answers = [];
  for (let count = 0; count < 80; count++) answers.push(await owner.post(`/funds/${fund.id}/entries`, entry));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 503]));
  const saved = answers.filter(({ status }) => status === 201).length;
  expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe(`${saved}.00`);
  expect((await site.run('check')).stdout).toContain(`${saved} entries and 0 images: no problems`);
});

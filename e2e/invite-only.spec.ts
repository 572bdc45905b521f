import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD } from '../backend/src/testing/client';
import { spawnServer } from '../backend/src/testing/process';
import { ar, englishOn } from './support/arabic';
import { expect, test as base } from './support/fixtures';
import { button, expectAccessible, field, group, shown } from './support/screens';

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'fundbook-e2e-'));
      const server = await spawnServer({ DATA_DIR, SIGNUP: 'invite' });
      await use(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test("a community's own server asks for an invite code, typed or from its link", async ({ open, signUp }) => {
  const owner = await signUp();
  const fund = await owner.createFund({ name: 'Cedar Court' });
  const { code } = await owner.ok('POST', `/funds/${fund.id}/invites`, { role: 'viewer' });

  const page = await open(null, '/sign-up');
  await field(page, 'Username or email').fill('chen');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await expect(shown(page)).toContainText('You need an invite code');
  await expectAccessible(page);
  await field(page, 'Invite code').fill(code.toLowerCase());
  await button(page, 'Sign up').click();
  await button(page, 'I have saved it').click();
  await field(page, 'Display name').fill('Chen');
  await button(page, 'Continue').click();
  await expect(group(page, 'Invite')).toContainText('Cedar Court');

  const linked = await open(null, `/join/${code}`, { locale: 'ar', viewport: { width: 1440, height: 900 } });
  await button(linked, ar('Create account')).click();
  await expect(field(linked, ar('Invite code'))).toHaveValue(code);
  expect(await englishOn(linked)).toEqual([]);
  await field(linked, ar('Username or email')).fill('bilal');
  await field(linked, ar('Password')).fill(PASSWORD);
  await button(linked, ar('Sign up')).click();
  await expect(button(linked, ar('I have saved it'))).toBeVisible();
});

import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD, signUpPerson } from '../../backend/src/testing/client';
import { spawnServer } from '../../backend/src/testing/process';

export { expect };
export const today = () => new Date().toISOString().slice(0, 10);

/** The browser itself reports every refused or dropped request, and that WebGL runs in software. */
const NOT_OURS =
  /Failed to load resource|WebSocket connection to|GL Driver Message|Service Worker registration blocked/;

/** Puts a context in the state of a browser that has signed in before. */
export async function signInContext(context, origin, { identifier }) {
  const data = { identifier, password: PASSWORD };
  const response = await context.request.post(`${origin}/api/auth/signin`, {
    data,
    headers: { 'fundbook-session': 'cookie' },
  });
  const { user } = await response.json();
  const { cookies } = await context.storageState();
  const localStorage = [{ name: 'fundbook.user', value: JSON.stringify(user) }];
  await context.setStorageState({ cookies, origins: [{ origin, localStorage }] });
}

export const test = base.extend({
  /** The built server on a new data folder, shared by the tests of one worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const dataDir = await mkdtemp(join(tmpdir(), 'fundbook-e2e-'));
      let running = await spawnServer({ DATA_DIR: dataDir });
      const { origin } = running;
      await use({
        origin,
        dataDir,
        async restart(meanwhile = async () => {}) {
          await running.stop();
          await meanwhile();
          running = await spawnServer({ DATA_DIR: dataDir, PORT: new URL(origin).port });
        },
      });
      await running.stop();
      await rm(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  /** Makes an account and answers its API client. */
  signUp: ({ server }, use) => use((displayName) => signUpPerson(server.origin, displayName)),

  /**
   * Opens a path in a browser of its own, signed in as this person or, for null, signed out. The test fails
   * if the console complains or a request leaves our host; `tolerate` is a pattern of expected complaints.
   */
  async open({ browser, server }, use) {
    const contexts = [];
    const problems = [];
    await use(async (person, path = '/', { tolerate = NOT_OURS, prepare = undefined, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.origin,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      const note = (text) => NOT_OURS.test(text) || tolerate.test(text) || problems.push(text);
      context.on(
        'console',
        (message) => ['error', 'warning'].includes(message.type()) && note(message.text()),
      );
      context.on('weberror', (error) => note(error.error().stack ?? error.error().message));
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) && !request.url().startsWith(server.origin) && note(request.url()),
      );
      if (person) await signInContext(context, server.origin, person);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

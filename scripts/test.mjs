// Runs every check, or only those named: npm test -- lint api
import { ensureServerBuilt } from './lib/build-server.mjs';
import { ensureWebBuilt } from './lib/build-web.mjs';
import { MOBILE, expo } from './lib/expo.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { ensureChromium, ensurePostgres } from './lib/programs.mjs';
import { fail, run, say } from './lib/shell.mjs';

/** @param {string[]} args @param {{ cwd?: string }} [options] */
const tool = (args, options) => run('npx', args, { stdio: 'inherit', ...options });

/** @type {Record<string, { title: string, check: () => unknown }>} */
const CHECKS = {
  format: { title: 'Checking the format', check: () => tool(['prettier', '--check', '.']) },
  lint: { title: 'Linting', check: () => tool(['eslint', '--max-warnings', '0', '.']) },
  translations: {
    title: 'Checking the translations',
    check: async () => (await import('./translations/check.mjs')).checkTranslations(),
  },
  types: {
    title: 'Checking types',
    async check() {
      tool(['tsc']);
      // Writes the types of the app's routes, so that a link to a missing screen is an error.
      await expo(['customize', 'tsconfig.json']);
      tool(['tsc'], { cwd: MOBILE });
    },
  },
  api: {
    title: 'Unit and API tests, on SQLite and PostgreSQL',
    async check() {
      ensurePostgres();
      await ensureServerBuilt();
      tool(['vitest', 'run']);
    },
  },
  phone: { title: 'Phone tests, as iOS and as Android', check: () => tool(['jest'], { cwd: MOBILE }) },
  browser: {
    title: 'Browser tests, on the real server',
    async check() {
      ensureChromium();
      await ensureServerBuilt();
      await ensureWebBuilt();
      tool(['playwright', 'test']);
    },
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const chosen = names.map(
  (name) => CHECKS[name] ?? fail(`No check "${name}". Choose from: ${Object.keys(CHECKS).join(', ')}.`),
);
await ensureInstalled();
for (const { title, check } of chosen) {
  say(title);
  await check();
}
say('All checks passed.');

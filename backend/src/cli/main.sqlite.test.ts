import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { readSettings } from '../config/settings';
import { newInstallation } from '../testing/installation';
import { runCommand } from '../testing/process';
import { createProgress } from './progress';

test('the command tells its version, commands and settings, and suggests a mistyped command', async () => {
  const site = await newInstallation();
  const [told, help, mistyped] = await Promise.all(
    ['--version', '--help', 'chek'].map((word) => site.run(word)),
  );
  expect(told.stdout).toBe(`${version}\n`);
  expect(help.stdout).toMatch(
    /serve.*demo.*check.*backup.*restore.*review.*PORT .*\(8000\).*DATA_DIR.*LOG_LEVEL/s,
  );
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('Did you mean check?') });
});

test('with no command it serves, and a port in use is one sentence', async () => {
  const site = await newInstallation();
  const PORT = new URL((await site.start()).origin).port;
  const { code, stderr } = await runCommand({ ...site.env, PORT }, []);
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/^Cannot listen .* another program is using that port.*\n$/),
  ]);
});

test.each([
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name}: must `);
});

test('a long run shows progress every two seconds in a log, and a short one shows none', () => {
  let [now, written] = [0, ''];
  const progress = createProgress({ isTTY: false, write: (text) => (written += text) }, () => now);
  for (; now <= 4500; now += 500) progress.show('Images', now, 9000);
  expect(written).toBe('Images: 2,000 of 9,000\nImages: 4,000 of 9,000\n');
});

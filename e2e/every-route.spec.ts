import { ar, englishOn } from './support/arabic';
import { ROUTES, arabicAccount } from './support/every-route';
import { expect, test } from './support/fixtures';
import { layoutFaultsOn, setTextScale } from './support/layout';
import { BLOCKED_IN_PREVIEW } from './support/printing';
import { expectAccessible } from './support/screens';

const WINDOWS = [
  { width: 320, height: 640 },
  { width: 1440, height: 900 },
];

test.describe.configure({ timeout: ROUTES.length * 20_000 });

/** Opens every route, and checks it on a small phone and on a laptop. */
async function walk({ open, signUp }, options, check) {
  const { owner, addressOf } = await arabicAccount(signUp);
  const visitor = await open(null, '/', options);
  const member = await open(owner, '/', { ...options, tolerate: BLOCKED_IN_PREVIEW });
  const loading = options.locale === 'ar' ? ar('Loading') : 'Loading';
  for (const { pattern, isSignedOut } of ROUTES) {
    const page = isSignedOut ? visitor : member;
    await page.setViewportSize(WINDOWS[0]);
    await page.goto(addressOf(pattern));
    for (const size of WINDOWS) {
      await page.setViewportSize(size);
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      const where = `${pattern} at ${size.width} pt`;
      await expect(page.getByRole('heading').first(), where).toBeVisible();
      await expect(page.getByRole('progressbar', { name: loading }), where).toHaveCount(0);
      await test.step(where, () => check(page, where));
    }
  }
}

const expectLaidOut = (page, where) => expect.poll(() => layoutFaultsOn(page), where).toEqual([]);

test('in Arabic, every route shows no English, fits, and passes axe in both themes', ({ open, signUp }) =>
  walk({ open, signUp }, { locale: 'ar' }, async (page, where) => {
    await expectLaidOut(page, where);
    expect(await englishOn(page), where).toEqual([]);
    await expectAccessible(page);
  }));

test('every route holds at 200% text', async ({ open, signUp }) => {
  const options = { prepare: (page) => setTextScale(page, 2) };
  const page = await open(null, '/', options);
  await expect(page.getByText('Password', { exact: true })).toHaveCSS('font-size', '28px');
  await expect(page.getByLabel('Password', { exact: true })).toHaveCSS('font-size', '32px');
  await walk({ open, signUp }, options, expectLaidOut);
});

import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/offline';
import { button, record, shown } from './support/screens';

test('the app can be installed, and asks the browser to keep its storage once a change must wait', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  const fund = await person.createFund();
  const refuseToPersist = (page) =>
    page.addInitScript(() => {
      window.timesAsked = 0;
      navigator.storage.persist = async () => !++window.timesAsked;
    });
  const page = await open(person, `/fund/${fund.id}`, { prepare: refuseToPersist });

  const chromium = await page.context().newCDPSession(page);
  const { errors, data } = await chromium.send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect([errors, manifest]).toMatchObject([[], { name: 'Fundbook', start_url: '/', display: 'standalone' }]);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  const timesAsked = () => page.evaluate(() => window.timesAsked);
  await goOffline(page, fund);
  expect(await timesAsked()).toBe(0);
  await record(page, { Amount: '3' });
  await expect.poll(timesAsked).toBe(1);
  await shown(page)
    .getByRole('button', { name: /will sync/ })
    .click();
  await expect(shown(page)).toContainText('A browser may clear these');
  expect(await timesAsked()).toBe(1);
});

test("on a phone, an invite's page passes the invite and its server to the app", async ({ open, server }) => {
  const page = await open(null, '/join/K7MD4QXP', {
    hasTouch: true,
    isMobile: true,
    tolerate: /Failed to launch 'fundbook:/,
  });
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('Page.enable');
  const requested = new Promise((resolve) => chromium.once('Page.frameRequestedNavigation', resolve));
  await button(page, 'Have the app? Open the invite there').click();
  expect((await requested).url).toBe(`fundbook://join/K7MD4QXP?server=${encodeURIComponent(server.origin)}`);
});

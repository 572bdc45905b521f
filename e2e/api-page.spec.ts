import { expect, test } from './support/fixtures';

test('the API page lists the routes and calls one, under the content security policy', async ({ open }) => {
  const page = await open(null, '/api/docs');
  await page.getByText('Check that the server answers').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"status": "ok"');

  // The page draws only the routes in view.
  await expect
    .poll(() => page.mouse.wheel(0, 400).then(() => page.getByText('Attach a receipt').count()), {
      intervals: [100],
    })
    .toBe(1);
});

import { expect, test } from './support/fixtures';

test('the API page lists the routes and calls one, under the content security policy', async ({ open }) => {
  const page = await open(null, '/api/docs');
  await expect(page.getByText('Attach a receipt')).toBeVisible();
  await page.getByText('Check that the server answers').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"status": "ok"');
});

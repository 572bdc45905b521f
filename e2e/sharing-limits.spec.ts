import { expect, test } from './support/fixtures';
import { balance, button, expectAccessible, group, shown } from './support/screens';
import { cedarCourt, memberRows, sheet } from './support/sharing';

test('a full fund says so to all beforehand, and subscribing makes the invite that it stopped', async ({
  open,
  signUp,
}) => {
  const { owner, fund, invite } = await cedarCourt(signUp);
  const code = await invite();
  for (let flat = 1; flat < 10; flat++)
    await (await signUp(`Flat ${flat}`)).ok('POST', `/invites/${code}/join`);
  const page = await open(await signUp(), `/join/${code}`);
  await expect(group(page, 'Invite')).toContainText('This fund is full');
  await expect(button(page, 'Join')).toHaveCount(0);
  await expectAccessible(page);

  const ownerPage = await open(owner, `/fund/${fund.id}/members`);
  await expect(shown(ownerPage)).toContainText('nobody can join by its codes');
  await memberRows(ownerPage).filter({ hasText: 'Flat 1' }).click();
  await button(ownerPage, 'Transfer ownership').click();
  await expect(sheet(ownerPage, 'Make Flat 1 the owner?')).toContainText(
    'Their free plan has room for 10 members',
  );
  await button(ownerPage, 'Cancel').click();

  await button(ownerPage, 'New invite').click();
  await button(ownerPage, 'Create invite').click();
  await button(ownerPage, 'Subscribe').click();
  await button(ownerPage, 'Confirm purchase').click();
  await expect(group(ownerPage, 'Viewer invite')).toBeVisible();
  await button(page, 'Check again').click();
  await button(page, 'Join').click();
  await expect(balance(page)).toBeVisible();
});

import { shown } from './screens';

export const memberRows = (page) => shown(page).getByTestId('member-row');
export const activityRows = (page) => shown(page).getByTestId('activity-row');
export const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });
export const toast = (page) => page.getByRole('status');

/** Amina's fund Cedar Court, and the API calls that the sharing tests make on it. */
export async function cedarCourt(signUp) {
  const owner = await signUp('Amina');
  const fund = await owner.createFund({ name: 'Cedar Court', type: 'shared' });
  return {
    owner,
    fund,
    admit: async (name, role) => owner.admit(fund, await signUp(name), role),
    invite: async (role = 'editor') => (await owner.ok('POST', `/funds/${fund.id}/invites`, { role })).code,
  };
}

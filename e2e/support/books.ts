import { rows } from './screens';

export const on = (instant) => ({ prepare: (page) => page.clock.install({ time: new Date(instant) }) });
export const MID_JANUARY = on('2027-01-15T12:00:00Z');

/** A shared fund with last year's grant, 40 small expenses in January, and rent dated after its middle. */
export async function cedarBooks(signUp) {
  const owner = await signUp();
  const fund = await owner.createFund({ name: 'Cedar Court', type: 'shared' });
  const viewer = await signUp('Bilal');
  await owner.admit(fund, viewer, 'viewer');
  await owner.addEntry(fund, { kind: 'income', amount: '1000', date: '2026-11-10', beneficiary: 'Grant' });
  for (let number = 1; number <= 40; number++)
    await owner.addEntry(fund, { amount: '1', date: '2027-01-05', beneficiary: `Row ${number}.` });
  await owner.addEntry(fund, { amount: '900', date: '2027-01-20', beneficiary: 'Landlord' });
  return { owner, viewer, fund, path: `/fund/${fund.id}` };
}

/** How many of the ledger's rows show whole, with nothing over them. */
export const rowsInView = (page) =>
  rows(page).evaluateAll(
    (all) =>
      all.filter((row) => {
        const { left, right, top, bottom } = row.getBoundingClientRect();
        const corners = [
          document.elementFromPoint(left + 2, top + 2),
          document.elementFromPoint(right - 2, bottom - 2),
        ];
        return corners.every((found) => row.contains(found));
      }).length,
  );

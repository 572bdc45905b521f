import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { openFund, press, type } from './app';

test('records a part payment from the grid, and hands a reminder to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { person: owner, fund } = await openFund();
  const { id: personId } = await owner.ok('POST', `/funds/${fund.id}/people`, { name: 'Flat 1' });
  const terms = { name: 'Dues', every: 'month', startsOn: '2026-01-01', endsOn: '2026-02-28' };
  await owner.ok('POST', `/funds/${fund.id}/dues`, { ...terms, rates: [{ personId, amount: '50' }] });

  await press('Members', 'tab');
  await press(/January 2026 · Due/);
  await type('Amount', '70');
  await press('Save');
  await press(/Charges and payments of Flat 1 · 30.00/);
  await press('Remind');
  await press('Share');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/February 2026: \$30\.00\n[^]*Thank you\.$/),
    }),
  );
});

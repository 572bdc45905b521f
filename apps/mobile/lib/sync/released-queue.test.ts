import { expect, test } from 'vitest';
import device from '../../../../e2e/released/0.1.0/device.json';
import { readChange } from './change-format';

const photo = device.localStorage
  .filter(({ name }) => name.startsWith('fundbook.change.'))
  .map(({ value }) => JSON.parse(value))
  .find(({ table }) => table === 'receipts');

test('a removal that the app of 0.1.0 gave up on a newer server is sent again, and no other failure is', () => {
  const failed = {
    ...photo,
    status: { state: 'failed', reason: 'You are no longer a member.' },
    inDoubt: true,
  };
  const removal = { ...failed, op: 'delete', payload: { ...photo.payload, receiptId: 'receipt' } };
  const states = [removal, { ...removal, inDoubt: false }, failed].map(
    (record) => readChange(JSON.stringify(record)).status.state,
  );
  expect(states).toEqual(['waiting', 'failed', 'failed']);
});

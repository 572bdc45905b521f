import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { expectBalance, openFund, press, type } from './app';

test('starts a place overdrawn with no minus key, moves money to it and reconciles it', async () => {
  const { person, fund } = await openFund();
  const places = () => person.listAll(`/funds/${fund.id}/places`);
  act(() => router.navigate(`/fund/${fund.id}/places`));
  await press('Add a place');
  await type('Name', 'Card');
  fireEvent.changeText(screen.getByPlaceholderText('Optional'), '20');
  await press('Overdrawn', 'checkbox');
  await press('Save');
  await screen.findByText('Card');

  act(() => router.navigate(`/fund/${fund.id}`));
  await press('Add entry');
  await press('Move', 'radio');
  await type('Amount', '50');
  await press('Save');
  await expectBalance('−$20.00');
  await waitFor(async () =>
    expect(await places()).toMatchObject([{ balance: '-50.00' }, { balance: '30.00' }]),
  );

  const [, card] = await places();
  act(() => router.push(`/fund/${fund.id}/reconcile?place=${card.id}`));
  await type('Statement balance', '30');
  await press('Tick all');
  await press('Finish');
  await screen.findByText(/^Card is reconciled through/);
});

import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { SERVER, newPerson, openApp, press, signIn, type } from './app';

test('joins by a pasted link, is made the owner, shares an invite and reads the activity', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [owner, person] = [await newPerson(), await newPerson()];
  const fund = await owner.createFund({ name: 'Cedar Court' });
  const { code } = await owner.ok('POST', `/funds/${fund.id}/invites`, { role: 'editor' });
  const link = `${SERVER}/join/${code}`;
  openApp();
  await signIn(person);
  await press('Join fund');
  await type('Invite code', link);
  await screen.findByText(/You will join as an editor/);
  await press('Join');

  await press(/Members/);
  await owner.ok('POST', `/funds/${fund.id}/transfer`, { userId: person.id });
  await press('Share');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: `Join Cedar Court on Fundbook as an editor: ${link}` }),
  );

  await press('Back');
  await press(/Activity/);
  await screen.findByText(/transferred ownership to you/);
});

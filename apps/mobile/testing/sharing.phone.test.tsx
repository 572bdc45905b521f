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
  await press('I have an invite code');
  await type('Invite code', link);
  await screen.findByText(/You will join as an editor/);
  await press('Join');

  await press('Members', 'tab');
  await owner.ok('POST', `/funds/${fund.id}/transfer`, { userId: person.id });
  await press('New invite');
  await press('Create invite');
  await press('Share');
  const [own] = await person.listAll(`/funds/${fund.id}/invites`);
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: `Join Cedar Court on Fundbook as a viewer: ${SERVER}/join/${own.code}`,
    }),
  );

  await press('More', 'tab');
  await press(/Activity/);
  await screen.findByText(/transferred ownership to you/);
});

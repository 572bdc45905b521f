import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import sharp from 'sharp';
import { startThread } from '../../../backend/src/testing/market';
import { newPerson, openApp, press, signIn, type } from './app';
import { pickedPhoto } from './photos';

test('publishes a service with a photo, and answers a message about it', async () => {
  const [provider, seeker] = [await newPerson(), await newPerson()];
  openApp();
  await signIn(provider);
  jest
    .spyOn(ImagePicker, 'launchImageLibraryAsync')
    .mockResolvedValueOnce({ canceled: false, assets: [await pickedPhoto()] });
  await press('Services', 'tab');
  await press('My services');
  await press('New service');
  await type('Title', 'Window cleaning');
  await type('Description', 'Inside and out, up to three floors.');
  await press('Gallery');
  await screen.findByRole('button', { name: 'Service image' });
  await press('Publish');
  await screen.findByRole('button', { name: 'Unpublish' });

  const [listing] = await provider.listAll('/listings?mine=true');
  const image = await seeker.ok('GET', `/listings/${listing.id}/image`);
  expect(await sharp(image).metadata()).toMatchObject({ width: 1600, height: 1200 });

  await press('Back');
  await press('Messages', 'tab');
  const path = await startThread(seeker, listing, 'Are you free on Friday?');
  await press(/Are you free on Friday/);
  await type('Message', 'From ten');
  await press('Send');
  await screen.findByText('From ten');
  expect(await seeker.listAll(path)).toMatchObject([{ body: 'From ten' }, { senderId: seeker.id }]);
});

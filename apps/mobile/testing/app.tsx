import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { join } from 'node:path';
import { useOpenedInvite } from '@/context/invite-link';
import { signOut, useSession } from '@/context/session';
import { dismissToast } from '@/context/toasts';
import { PASSWORD, signUpPerson } from '../../../backend/src/testing/client';
import { setNetwork } from './stand-ins/net-info';
import { launch } from './stand-ins/system';

export const SERVER = process.env.EXPO_PUBLIC_SERVER_URL;

/** An account on the real server, with shortcuts to its API. */
export const newPerson = () => signUpPerson(SERVER);

/** The app's own routes. expo-router's `renderRouter` would stop the clock, which real requests need. */
export function openApp(link = 'fundbook:///') {
  launch.link = link;
  render(<ExpoRoot context={requireContext(join(__dirname, '../app'))} />);
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectBalance = (text, options = undefined) =>
  waitFor(() => expect(within(screen.getByLabelText('Balance')).getByText(text)).toBeOnTheScreen(), options);

export async function submitSignIn({ identifier }) {
  await type('Username or email', identifier);
  await type('Password', PASSWORD);
  await press('Sign in');
}

export async function signIn(person) {
  await submitSignIn(person);
  await screen.findByRole('heading', { name: 'Dashboard' });
}

/** Signs a new person in, and opens their one fund. */
export async function openFund() {
  const person = await newPerson();
  const fund = await person.createFund();
  openApp();
  await signIn(person);
  await press(/Home/);
  await screen.findByLabelText('Balance');
  return { person, fund };
}

/** Leaves what is stored, as when the system ends the app. */
export async function killApp() {
  await cleanupAsync();
  const { account } = useSession.getState();
  account?.unwatch();
  account?.sync.stop();
  for (const store of [useSession, useOpenedInvite]) store.setState(store.getInitialState(), true);
}

afterEach(async () => {
  await act(async () => {
    await signOut();
    dismissToast();
  });
  await killApp();
  setNetwork(true);
  await AsyncStorage.clear();
});

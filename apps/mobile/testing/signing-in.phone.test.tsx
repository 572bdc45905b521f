import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/context/session';
import { SERVER, killApp, newPerson, openApp, press, signIn, type } from './app';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, secrets, setItemAsync } from './stand-ins/secure-store';

const TOKENS = 'fundbook.tokens';
const storedTokens = () => JSON.parse(secrets.get(TOKENS));

afterEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER;
});

test('keeps the tokens in the secure store alone, until sign-out', async () => {
  openApp();
  await signIn(await newPerson());
  const { accessToken, refreshToken } = storedTokens();
  expect(setItemAsync).toHaveBeenLastCalledWith(TOKENS, expect.any(String), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const plainStorage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  for (const token of [accessToken, refreshToken]) {
    expect(token.length).toBeGreaterThan(20);
    expect(plainStorage).not.toContain(token);
  }

  await signOut();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(secrets.has(TOKENS)).toBe(false);
});

test('starts signed in, and stores the tokens that replace refused ones', async () => {
  const person = await newPerson();
  openApp();
  await signIn(person);
  await killApp();
  secrets.set(TOKENS, JSON.stringify({ ...storedTokens(), accessToken: 'expired' }));
  await person.createFund({ name: 'Made meanwhile' });

  openApp();
  await screen.findByText('Made meanwhile');
  await waitFor(() => expect(storedTokens().accessToken).not.toBe('expired'));
});

test('asks for a server when the build names none, checks it and remembers it', async () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  openApp();
  await type('Server address', 'two words');
  await press('Use this server');
  await screen.findByText('Enter an address such as funds.example.org');

  await type('Server address', 'Funds.example.org');
  await press('Use this server');
  await screen.findByText(/No Fundbook server answered at https:\/\/funds\.example\.org\./);

  await type('Server address', ` ${SERVER}/join/ABCD2345 `);
  await press('Use this server');
  await screen.findByRole('button', { name: `Server: ${SERVER}` });

  await killApp();
  openApp();
  await signIn(await newPerson());
});

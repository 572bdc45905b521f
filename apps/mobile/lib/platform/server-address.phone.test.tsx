import { defaultServerOrigin } from './server-address';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.local:8081' } }));

test("takes the build's address, or else the computer that runs Expo's dev server", () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://funds.example.org/';
  expect(defaultServerOrigin()).toBe('https://funds.example.org');
  process.env.EXPO_PUBLIC_SERVER_URL = '';
  process.env.EXPO_PUBLIC_SERVER_PORT = '8123';
  expect(defaultServerOrigin()).toBe('http://laptop.local:8123');
});

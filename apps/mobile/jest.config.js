// Keeps Node's fetch, which the tests use to prepare the server. The app itself sends through XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Each phone test runs twice, with the modules that Metro would pick for that platform. */
const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.phone.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^uuid$': require.resolve('uuid') },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        // Jest cannot run the `import()` that loads a language.
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = {
  projects: [on('ios'), on('android')],
  globalSetup: '<rootDir>/testing/start-server.mjs',
  globalTeardown: '<rootDir>/testing/stop-server.mjs',
  // The first test of a file also waits for Babel.
  testTimeout: 300_000,
};

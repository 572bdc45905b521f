/** Each phone test runs twice, with the modules that Metro would pick for that platform. */
const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.phone.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = { projects: [on('ios'), on('android')] };

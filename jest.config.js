// A zone with daylight saving, so that tests of local days give the same result on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/app/setup.ts'],
  testTimeout: 60_000,
};

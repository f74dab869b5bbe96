const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  roots: ['app', 'components', 'hooks', 'lib', 'testing'].map(
    (directory) => `<rootDir>/${directory}`
  ),
  testMatch: ['**/*.test.ts?(x)'],
};

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
};

function createProject(platform) {
  const [modulePattern, ...otherPatterns] = require(
    `jest-expo/${platform}/jest-preset`
  ).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['app', 'components', 'hooks', 'lib'].map(
      (directory) => `<rootDir>/${directory}`
    ),
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/testing/setupModules.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setupTests.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/emptyModule.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    // standard-navigation, a dependency of React Navigation, ships only as an ES module.
    transformIgnorePatterns: [
      modulePattern.replace('(?!(', '(?!(standard-navigation|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map(createProject),
};

// A zone behind both UTC and Jamaica, so that code that confuses any two of the three fails.
process.env.TZ = 'America/Los_Angeles';

function createProject(platformName) {
  const otherPlatformName = platformName === 'ios' ? 'android' : 'ios';
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js', `!**/*.${otherPlatformName}.test.js`],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    clearMocks: true,
    moduleNameMapper: {
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    // These packages publish ES modules or JSX, which Babel must transform.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))',
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/fakes.js'],
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|expo|react-navigation|redux|immer|reselect|flash-list|standard-navigation))',
    '@react-native/babel-preset',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './test/support/startServer.js',
  globalTeardown: './test/support/stopServer.js',
  testTimeout: 240_000,
};

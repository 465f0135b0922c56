const onNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/${name}/**/*.test.ts`],
  transform: { '\\.ts$': '<rootDir>/scripts/jest-esbuild.cjs' },
  // Jest's sandbox makes each use of a global slow, which drawing and planning feel.
  sandboxInjectedGlobals: ['Math'],
});

const onPhone = (platform) => ({
  displayName: platform,
  rootDir: 'mobile',
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so the app reaches the real server through Node.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 300_000,
  maxWorkers: '50%',
  projects: [onNode('core'), onNode('server'), onPhone('ios'), onPhone('android'), onNode('e2e')],
};

function projectFor(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    setupFiles: ['<rootDir>/src/testing/native-mocks.tsx', '<rootDir>/src/testing/settled-controls.ts'],
    // Metro leaves import() to its own runtime, which Jest does not have.
    transform: {
      '\\.[jt]sx?$': [transformer, { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    // Its phone build needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  testTimeout: 60_000,
  // Only the tests of screens can differ by platform.
  projects: [
    projectFor('ios', ['**/*.test.ts?(x)']),
    projectFor('android', [
      '**/*Screen.test.tsx',
      '**/booking-flow.test.tsx',
      '**/backgrounded-shift.test.ts',
      '**/driver/reachable.test.tsx',
      '**/rider/tracking.test.tsx',
    ]),
  ],
};

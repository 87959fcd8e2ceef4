const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.TZ = 'UTC';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test', 'server/src/shared'],
    testMatch,
    // The preset's list of packages that ship untranspiled, plus uuid and the bottom sheet.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|@gorhom|'),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@shared/(.*)$': '<rootDir>/server/src/shared/$1',
      '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/test/screens/**/*.test.tsx',
  '<rootDir>/src/services/device/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('android', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),
    createProject('ios', PLATFORM_TESTS),
  ],
};

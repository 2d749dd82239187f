const sharedConfig = {
  roots: ['<rootDir>/apps/mobile', '<rootDir>/packages'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@testing/(.*)$': '<rootDir>/apps/mobile/testing/$1',
    '\\.css$': '<rootDir>/apps/mobile/testing/emptyModule.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|heroui-native|uniwind|uuid|@lodev09|@formatjs|lucide-react-native|fast-check|pure-rand))',
  ],
};

const createBabelTransform = platform => [
  'babel-jest',
  {
    configFile: require.resolve('./apps/mobile/babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  },
];

/** `*.test.ts` files need no renderer and run once. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[cm]?[jt]sx?$': createBabelTransform('ios'),
    '\\.mp3$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
};

/** `*.test.tsx` files run on both platform presets. */
const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/testing/jest.setup.ts'],
  transform: { '\\.[cm]?[jt]sx?$': createBabelTransform(platform) },
});

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  maxWorkers: '100%',
  testTimeout: 60_000,
};

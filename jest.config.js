const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // Resolves Reanimated to its JavaScript implementation.
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // These packages ship ES modules or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@notifee|@react-navigation|@shopify/flash-list|uuid)/)',
  ],
};

const nodeProject = {
  displayName: 'node',
  roots: [
    '<rootDir>/domain',
    '<rootDir>/backend',
    '<rootDir>/dev',
    '<rootDir>/test',
  ],
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};

module.exports = {
  projects: [appProject, nodeProject],
  // The first screen test of a run also compiles React Native.
  testTimeout: 120_000,
};

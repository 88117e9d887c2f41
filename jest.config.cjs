const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome/react-native-fontawesome',
  '@reduxjs/toolkit',
  '@notifee',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app', '<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  testTimeout: 60_000,
  transform: {
    '^.+\\.(m?js|jsx|ts|tsx)$': [
      'babel-jest',
      {configFile: './app/babel.config.js'},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};

// These packages ship JSX or ES modules.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // A second worker would compile React Native a second time.
  maxWorkers: 1,
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: { '\\.svg$': '<rootDir>/scripts/jest-svg-transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
  // React's scheduler keeps the setImmediate that it finds at import, so that one must be real.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
  // The first test of a file also pays for compiling React Native.
  testTimeout: 300_000,
};

const path = require('node:path')

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/phone'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/phone/noStyles.cjs',
    '/TrueSheetViewNativeComponent$': '<rootDir>/test/phone/SheetHost.tsx',
    // Its `react-native` entry, which Metro takes. `main` was compiled for an older Reanimated.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^@/(.*)$': '<rootDir>/app/src/$1',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/phone/nativeModules.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { bundler: 'metro', name: 'metro', platform }, presets: ['babel-preset-expo'] },
    ],
  },
  // Most of the app's libraries ship as ES modules, so only Babel's own runtime is left alone.
  transformIgnorePatterns: ['/node_modules/(@babel|react|react-test-renderer|lodash)/'],
})

module.exports = {
  // An app never ends, so nothing stops its timers.
  forceExit: true,
  projects: ['ios', 'android'].map(project),
  testTimeout: 300_000,
}

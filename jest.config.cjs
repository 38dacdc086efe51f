// Packages that ship ES modules or Flow, which Jest must pass through Babel.
const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@dev-plugins',
  '@rn-primitives',
  '@shopify/flash-list',
  'victory',
  'd3-',
  'delaunator',
  'internmap',
  'robust-predicates',
  'uuid',
  'p-limit',
  'yocto-queue',
]

const as = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone-test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`, '/react-native-(reanimated|worklets)/plugin/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './app/device/testing/jestSetup.js'],
  moduleNameMapper: { '\\.svg$': 'react-native-svg' },
})

// An app never exits, so its timers (the query cache's, for one) outlive a test.
module.exports = { projects: [as('ios'), as('android')], testTimeout: 240000, forceExit: true }

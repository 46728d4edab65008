const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withUniwindConfig } = require('uniwind/metro')

const { withInlineRequires } = require('./withInlineRequires')

// Expo's own config, plus the debug ids by which Sentry finds a crash's source map.
module.exports = withUniwindConfig(withInlineRequires(getSentryExpoConfig(__dirname)), {
  cssEntryFile: './src/global.css',
})

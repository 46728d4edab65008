const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

const { withInlineRequires } = require('../../app/withInlineRequires')

module.exports = withUniwindConfig(withInlineRequires(getDefaultConfig(__dirname)), {
  cssEntryFile: '../../app/src/global.css',
})

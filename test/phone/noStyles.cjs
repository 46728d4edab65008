// Metro compiles the app's CSS. Jest has no use for it.
module.exports = {}

/** A module is then run when it is first used, so that the first screen waits for no other. */
exports.withInlineRequires = (config) => {
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return config
}

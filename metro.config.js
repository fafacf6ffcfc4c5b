const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Evaluates each module on its first use, so that start-up does not pay for screens and content not yet opened.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config

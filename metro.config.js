const { execSync } = require('node:child_process')
const { getDefaultConfig } = require('expo/metro-config')

// Every bundle, also that of a native build, gets the search index of the calculators that it contains.
execSync('npm run build:index', { cwd: __dirname })

const config = getDefaultConfig(__dirname)

// Evaluates each module on its first use, so that start-up does not pay for screens and content not yet opened.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config

const { execFileSync } = require('node:child_process')
const { getDefaultConfig } = require('expo/metro-config')

// Every bundle, also that of a native build, gets the search index of the calculators that it contains.
// It calls Node directly, since the PATH of an Xcode build may lack npm.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/write-catalog-index.ts'], { cwd: __dirname })

const config = getDefaultConfig(__dirname)

// Evaluates each module on its first use, so that start-up does not pay for screens and content not yet opened.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config

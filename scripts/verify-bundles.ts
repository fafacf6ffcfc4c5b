import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\//

/** Fails if the source map of an exported production bundle lists development code. */
function verifyBundle(platform: string): void {
	const directory = join('dist/_expo/static/js', platform)
	const sources = readdirSync(directory)
		.filter((name) => name.endsWith('.map'))
		.flatMap((name): string[] => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
	if (!sources.includes('/services/billing.ts'))
		throw new Error(`The ${platform} source map lacks /services/billing.ts`)

	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
	if (developmentSources.length > 0)
		throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`)
	console.log(`${platform}: ${sources.length} modules, none of them development code`)
}

verifyBundle('ios')
verifyBundle('android')

import { mkdtempSync, realpathSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import type { MutantResult } from '@stryker-mutator/api/core'
import { getProjectPath, readSourcePaths } from './source-files'
import { printMutationSummary } from './summary'

function formatSurvivor({ fileName, location, mutatorName, replacement = '' }: MutantResult): string {
	const { line, column } = location.start
	return `${getProjectPath(fileName)}:${line}:${column} ${mutatorName} → ${replacement.replace(/\s+/g, ' ')}`
}

async function runStryker(sourcePaths: readonly string[]): Promise<void> {
	// Stryker is an ES module, and this script runs as CommonJS.
	const { Stryker } = await import('@stryker-mutator/core')
	const results = await new Stryker({
		mutate: sourcePaths.map(getProjectPath),
		plugins: [require.resolve('./stryker-plugins')],
		testRunner: 'in-process',
		testRunnerNodeArgs: ['--import', 'tsx'],
		checkerNodeArgs: ['--import', 'tsx'],
		ignorers: ['text'],
		coverageAnalysis: 'off',
		concurrency: availableParallelism(),
		// The test runner has its own, shorter timeout.
		timeoutMS: 60_000,
		disableTypeChecks: false,
		reporters: ['progress-append-only'],
		// Stryker instruments a copy of these directories, outside the work tree.
		ignorePatterns: ['/**', '!/{content,lib,scripts,styles,test}/**/*.{ts,json}'],
		tempDirName: mkdtempSync(join(realpathSync(tmpdir()), 'gradus-mutation-')),
		cleanTempDir: 'always',
	}).runMutationTest()

	const mutants = results.filter(({ status }) => status !== 'Ignored')
	const survivors = mutants.filter(({ status }) => status !== 'Killed' && status !== 'Timeout')
	survivors.sort((left, right) => Number(left.id) - Number(right.id))
	for (const survivor of survivors) console.log(formatSurvivor(survivor))
	printMutationSummary(mutants.length, survivors.length)
}

void runStryker(readSourcePaths('npm run mutate -- <directory>...'))

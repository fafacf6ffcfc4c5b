import { readFileSync } from 'node:fs'
import { compileModule } from './module-loader'
import { createNumberMutants } from './number-mutants'
import { getProjectPath, getTestPaths, readSourcePaths } from './source-files'
import { printMutationSummary } from './summary'
import { findFailure } from './test-runner'

let mutantCount = 0
let survivorCount = 0

for (const sourcePath of readSourcePaths('npm run mutate:numbers -- <directory>...')) {
	const testPaths = getTestPaths(sourcePath)
	const baselineFailure = findFailure(testPaths)
	if (baselineFailure) throw new Error(`A test fails without a mutant. ${baselineFailure}`)

	const source = readFileSync(sourcePath, 'utf8')
	for (const { lineNumber, columnNumber, original, replacement, mutatedSource } of createNumberMutants(
		source,
	)) {
		mutantCount++
		if (findFailure(testPaths, compileModule(sourcePath, mutatedSource))) continue

		survivorCount++
		const location = `${getProjectPath(sourcePath)}:${lineNumber}:${columnNumber}`
		console.log(`${location} ${original} → ${replacement} in ${source.split('\n')[lineNumber - 1]?.trim()}`)
	}
}

printMutationSummary(mutantCount, survivorCount)

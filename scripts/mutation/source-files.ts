import { readdirSync } from 'node:fs'
import { dirname, relative, resolve, sep } from 'node:path'
import { listDependencies } from './module-loader'

const SOURCE_PATTERN = /^(lib|content\/calculators)\/.*\.ts$/
const EXCLUDED_PATTERNS = [
	/\.(test|text)\.ts$/,
	/^lib\/report\/page-styles\.ts$/,
	/^content\/calculators\/(registry|search|[^/]+\/index)\.ts$/,
]
const REGISTRY_TEST_PATTERN = /^content\/calculators\/[^/]+$/

const testPathsBySource = new Map<string, string[]>()

export function getProjectPath(path: string): string {
	return relative('.', path).replaceAll(sep, '/')
}

function listFiles(directory: string, isIncluded: (projectPath: string) => boolean): string[] {
	return readdirSync(directory, { recursive: true, encoding: 'utf8' })
		.map((path) => resolve(directory, path))
		.filter((path) => isIncluded(getProjectPath(path)))
		.sort()
}

function isMutable(projectPath: string): boolean {
	return SOURCE_PATTERN.test(projectPath) && !EXCLUDED_PATTERNS.some((pattern) => pattern.test(projectPath))
}

/** Returns the files to mutate in the directories on the command line, or exits with `usage`. */
export function readSourcePaths(usage: string): string[] {
	const sourcePaths = process.argv.slice(2).flatMap((directory) => listFiles(directory, isMutable))
	if (sourcePaths.length > 0) return sourcePaths
	console.error(`Usage: ${usage}\nEach directory must be in lib/ or content/calculators/.`)
	process.exit(2)
}

function findTestPaths(sourcePath: string): string[] {
	const directory = getProjectPath(sourcePath).startsWith('lib/') ? 'lib' : dirname(sourcePath)
	const isOwnTest = (testPath: string): boolean => testPath === sourcePath.replace(/\.ts$/, '.test.ts')
	return listFiles(directory, (path) => path.endsWith('.test.ts') && !REGISTRY_TEST_PATTERN.test(path))
		.filter((testPath) => listDependencies(testPath).has(sourcePath))
		.sort((left, right) => Number(isOwnTest(right)) - Number(isOwnTest(left)))
}

/**
 * Returns the test files that import `sourcePath` transitively, its own first: those of lib/ for a
 * file of lib/, otherwise those in and below its directory. Registry-wide tests are excluded.
 */
export function getTestPaths(sourcePath: string): string[] {
	const testPaths = testPathsBySource.get(sourcePath) ?? findTestPaths(sourcePath)
	testPathsBySource.set(sourcePath, testPaths)
	return testPaths
}

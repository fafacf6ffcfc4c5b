/**
 * Runs synchronous Jest test files in this process. Most mutants are in top-level constants, so each
 * needs its modules evaluated again. That takes milliseconds here, and about a second through Jest.
 */
import { relative } from 'node:path'
import { createContext, Script } from 'node:vm'
import { expect } from 'expect'
import { evaluateModule, type CompiledModule } from './module-loader'

const TIMEOUT_MILLISECONDS = 5000

type Block = (...parameters: unknown[]) => unknown

function runBlock(name: string, block: Block, parameters: unknown[] = []): void {
	if (block(...parameters) instanceof Promise) throw new TypeError(`Test "${name}" must be synchronous`)
}

/** Implements `describe`, `test` and `it`. A block runs when declared, so the first failure ends the file. */
const declareBlock = Object.assign((name: string, block: Block) => runBlock(name, block), {
	each: (rows: readonly unknown[]) => (name: string, block: Block) => {
		const table = rows.every(Array.isArray) ? rows : rows.map((row) => [row])
		for (const parameters of table) runBlock(name, block, parameters)
	},
})

Object.assign(globalThis, {
	describe: declareBlock,
	test: declareBlock,
	it: declareBlock,
	beforeAll: (block: Block) => runBlock('beforeAll', block),
	expect,
})

// Only the timeout of a script can interrupt a mutant's infinite loop.
const timeoutContext = createContext()
const callbackScript = new Script('callback()')

/** Returns a description of the first failure in `testPaths`, or undefined if all tests pass. */
export function findFailure(
	testPaths: readonly string[],
	mutatedModule?: CompiledModule,
): string | undefined {
	for (const testPath of testPaths) {
		timeoutContext.callback = () => evaluateModule(testPath, mutatedModule)
		try {
			callbackScript.runInContext(timeoutContext, { timeout: TIMEOUT_MILLISECONDS, displayErrors: false })
		} catch (error) {
			return `${relative('.', testPath)}: ${error}`
		}
	}
	return undefined
}

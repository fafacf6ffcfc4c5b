import { resolve } from 'node:path'
import { INSTRUMENTER_CONSTANTS } from '@stryker-mutator/api/core'
import type { Ignorer } from '@stryker-mutator/api/ignore'
import { declareValuePlugin, PluginKind } from '@stryker-mutator/api/plugin'
import { DryRunStatus, MutantRunStatus, TestStatus, type TestRunner } from '@stryker-mutator/api/test-runner'
import { getTestPaths } from './source-files'
import { findFailure } from './test-runner'

interface PropertyNode {
	key?: { name?: string }
	value?: { type?: string }
}

const LITERAL_TYPES = ['StringLiteral', 'ArrayExpression', 'ObjectExpression']
const TEXT_PROPERTIES = ['sources', 'citation', 'doi', 'relatedIds', 'name', 'label']
/** The type check rejects an empty string in these properties, and the registry's tests an empty `id`. */
const CHECKED_STRING_PROPERTIES = ['id', 'kind', 'severity', 'section']
/** Stryker sees all test files as one test. */
const TEST_ID = 'related tests'

const testRunner: TestRunner = {
	capabilities: () => ({ reloadEnvironment: true }),

	async dryRun({ files = [] }) {
		const startTime = performance.now()
		const errorMessage = findFailure([...new Set(files.flatMap((path) => getTestPaths(resolve(path))))])
		if (errorMessage) return { status: DryRunStatus.Error, errorMessage }
		const timeSpentMs = performance.now() - startTime
		const tests = [{ id: TEST_ID, name: TEST_ID, status: TestStatus.Success, timeSpentMs } as const]
		return { status: DryRunStatus.Complete, tests }
	},

	async mutantRun({ activeMutant, sandboxFileName }) {
		Object.assign(globalThis, { [INSTRUMENTER_CONSTANTS.NAMESPACE]: { activeMutant: activeMutant.id } })
		const failureMessage = findFailure(getTestPaths(resolve(sandboxFileName)))
		if (!failureMessage) return { status: MutantRunStatus.Survived, nrOfTests: 1 }
		return { status: MutantRunStatus.Killed, failureMessage, killedBy: [TEST_ID], nrOfTests: 1 }
	},
}

const textIgnorer: Ignorer = {
	shouldIgnore(path) {
		const { key, value } = (path as { node: PropertyNode }).node
		if (!key?.name) return undefined
		const isLiteral = LITERAL_TYPES.includes(value?.type ?? '')
		if (isLiteral && TEXT_PROPERTIES.includes(key.name)) return 'Text'
		const isCheckedString = value?.type === 'StringLiteral' && CHECKED_STRING_PROPERTIES.includes(key.name)
		return isCheckedString ? 'Checked elsewhere' : undefined
	},
}

export const strykerPlugins = [
	declareValuePlugin(PluginKind.TestRunner, 'in-process', testRunner),
	declareValuePlugin(PluginKind.Ignore, 'text', textIgnorer),
]

import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, resolve } from 'node:path'
import { compileFunction } from 'node:vm'
import { transformSync } from '@swc/core'

export interface CompiledModule {
	readonly path: string
	/** Absolute paths of the imported project modules, by specifier. */
	readonly importPaths: ReadonlyMap<string, string>
	readonly evaluate: (exports: object, require: (specifier: string) => unknown) => void
}

const PROJECT_IMPORT_PATTERN = /(?<=require\(["'])(?:@\/|\.)[^"']*/g

const requirePackage = createRequire(resolve('package.json'))
const modulesByPath = new Map<string, CompiledModule>()

function resolveImport(specifier: string, importerPath: string): string {
	const path = specifier.startsWith('@/')
		? resolve(specifier.replace('@', '.'))
		: resolve(dirname(importerPath), specifier)
	return existsSync(`${path}.ts`) ? `${path}.ts` : resolve(path, 'index.ts')
}

export function compileModule(path: string, source: string): CompiledModule {
	const { code } = transformSync(source, {
		jsc: { parser: { syntax: 'typescript' }, target: 'es2022' },
		module: { type: 'commonjs' },
	})
	const specifiers = code.match(PROJECT_IMPORT_PATTERN) ?? []
	return {
		path,
		importPaths: new Map(specifiers.map((specifier) => [specifier, resolveImport(specifier, path)])),
		evaluate: compileFunction(code, ['exports', 'require'], { filename: path }) as CompiledModule['evaluate'],
	}
}

function getCompiledModule(path: string): CompiledModule {
	const compiledModule = modulesByPath.get(path) ?? compileModule(path, readFileSync(path, 'utf8'))
	modulesByPath.set(path, compiledModule)
	return compiledModule
}

/** Returns `entryPath` and the paths of all project modules that it imports transitively. */
export function listDependencies(entryPath: string): Set<string> {
	const paths = new Set([entryPath])
	// A Set iterator also visits the elements that are added during the loop.
	for (const path of paths) getCompiledModule(path).importPaths.forEach((importPath) => paths.add(importPath))
	return paths
}

/** Evaluates `entryPath` in a new module registry, in which `mutatedModule` replaces its original. */
export function evaluateModule(entryPath: string, mutatedModule?: CompiledModule): void {
	const exportsByPath = new Map<string, object>()

	function loadModule(path: string): object {
		const exports = {}
		exportsByPath.set(path, exports)
		const { evaluate, importPaths } = path === mutatedModule?.path ? mutatedModule : getCompiledModule(path)
		evaluate(exports, (specifier) => {
			const importPath = importPaths.get(specifier)
			if (!importPath) return requirePackage(specifier)
			return exportsByPath.get(importPath) ?? loadModule(importPath)
		})
		return exports
	}

	loadModule(entryPath)
}

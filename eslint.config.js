const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'content', 'lib']
const PURE_LAYERS = ['content', 'lib']
const TEST_FILES = ['**/*.test.{ts,tsx}']

const developmentImports = {
	regex: '^(@|\\.|\\.\\.)(/\\.\\.)*/(dev|test|e2e|scripts)/',
	message: 'Production code must not import development code.',
}
const frameworkImports = {
	regex: '^(react|expo|@expo|@react-native)',
	message: 'lib/ and content/ import neither React nor Expo.',
}

/** Selectors for the calls that return an iterator. `Object.keys(object)` returns an array. */
const ITERATOR_CALLS = [
	'CallExpression[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]',
	'CallExpression[callee.property.name="matchAll"]',
]

function createLayerConfig(layer, layerIndex) {
	const patterns = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
		regex: `^(@|\\.\\.)(/\\.\\.)*/${upperLayer}/`,
		message: `${layer}/ must not import from ${upperLayer}/.`,
	}))
	patterns.push(developmentImports)
	if (PURE_LAYERS.includes(layer)) patterns.push(frameworkImports)
	return {
		files: [`${layer}/**`],
		ignores: TEST_FILES,
		rules: { 'no-restricted-imports': ['error', { patterns }] },
	}
}

module.exports = defineConfig([
	{ ignores: ['**/dist', '**/.expo', '.stryker-tmp', 'reports', 'locales/*/messages.ts'] },
	expoConfig,
	{
		rules: {
			// TypeScript reports these, and faster.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'no-restricted-properties': [
				'error',
				{ property: 'toSorted', message: 'Hermes lacks toSorted.' },
				{ property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
				{ object: 'Array', property: 'fromAsync', message: 'Hermes lacks Array.fromAsync.' },
				{ property: 'formatToParts', message: 'Hermes lacks NumberFormat.formatToParts on iOS.' },
				...['Locale', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
					object: 'Intl',
					property,
					message: `Hermes lacks Intl.${property}.`,
				})),
			],
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'JSXElement > JSXExpressionContainer > Literal[value=" "], JSXFragment > JSXExpressionContainer > Literal[value=" "]',
					message: 'React Native rejects a text node outside Text.',
				},
				...ITERATOR_CALLS.map((call) => ({
					selector: `MemberExpression[property.name!="next"] > ${call}.object`,
					message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
				})),
				{
					selector: 'Property[key.name=/^(signDisplay|numberingSystem)$/]',
					message: 'Hermes lacks the Intl options signDisplay and numberingSystem on iOS.',
				},
			],
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
		rules: {
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
			'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
		},
	},
	{
		// A require() inside a function defers the evaluation of a content module to its first use.
		files: ['content/**/index.ts'],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	{ files: ['test/setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
	{ files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
	{
		files: ['index.tsx', 'App.tsx', 'styles/**', 'locales/**/*.ts'],
		rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports] }] },
	},
	LAYERS.map(createLayerConfig),
])

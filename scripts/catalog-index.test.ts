import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { OUTPUT_DIRECTORY, renderCatalogIndex } from './catalog-index'

test('content/generated is the output of `npm run build:index`', () => {
	const outdatedFileNames = Object.entries(renderCatalogIndex())
		.filter(([fileName, json]) => readFileSync(join(OUTPUT_DIRECTORY, fileName), 'utf8') !== json)
		.map(([fileName]) => fileName)
	expect(outdatedFileNames).toEqual([])
})

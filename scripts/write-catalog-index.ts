import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { OUTPUT_DIRECTORY, renderCatalogIndex } from './catalog-index'

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [fileName, json] of Object.entries(renderCatalogIndex())) {
	writeFileSync(join(OUTPUT_DIRECTORY, fileName), json)
}

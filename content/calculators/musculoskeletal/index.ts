import type { CalculatorLoaders } from '../loaders'

export const musculoskeletalLoaders: CalculatorLoaders = {
	garden: () => require('./garden/garden').garden,
	pauwels: () => require('./pauwels/pauwels').pauwels,
	weber: () => require('./weber/weber').weber,
	schatzker: () => require('./schatzker/schatzker').schatzker,
	'gustilo-anderson': () => require('./gustilo-anderson/gustilo-anderson').gustiloAnderson,
	'ottawa-ankle': () => require('./ottawa-ankle/ottawa-ankle').ottawaAnkle,
	'nexus-c-spine': () => require('./nexus-c-spine/nexus-c-spine').nexusCSpine,
	das28: () => require('./das28/das28').das28,
	'canadian-c-spine': () => require('./canadian-c-spine/canadian-c-spine').canadianCSpine,
	'kellgren-lawrence': () => require('./kellgren-lawrence/kellgren-lawrence').kellgrenLawrence,
}

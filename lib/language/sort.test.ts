import { sortByName } from './sort'

const teeth = { en: 'Dental', de: 'Zähne' }
const oedema = { en: 'Oedema', de: 'Ödem' }
const getName = (name) => name

test('sorts by the name in the given language, with umlauts beside their base letter', () => {
	expect(sortByName([teeth, oedema], getName, 'de')).toEqual([oedema, teeth])
})

test('does not reorder its argument', () => {
	const items = [teeth, oedema]
	sortByName(items, getName, 'de')
	expect(items).toEqual([teeth, oedema])
})

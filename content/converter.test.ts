import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { convertibleQuantities } from './converter'

test('offers at least 35 quantities whose units differ by a factor', () => {
	const quantities = convertibleQuantities.filter(({ units }) => units.some(({ factor }) => factor !== 1))
	expect(quantities.length).toBeGreaterThanOrEqual(35)
})

test.each(convertibleQuantities)('converts $id there and back without loss', (quantity) => {
	for (const { id } of quantity.units) {
		expect(convertFromSi(convertToSi(7.3, quantity, id), quantity, id)).toBeCloseTo(7.3, 10)
	}
})

import { runCalculator } from '@/test/run-calculator'
import { caprini } from './caprini'

// Expected values: Caprini 2005.
const POINTS = {
	varicoseVeins: 1,
	inflammatoryBowelDisease: 1,
	swollenLegs: 1,
	bmiOver25: 1,
	recentMajorSurgery: 1,
	acuteMyocardialInfarction: 1,
	heartFailure: 1,
	sepsis: 1,
	seriousLungDisease: 1,
	copd: 1,
	hormoneUse: 1,
	pregnancyOrPostpartum: 1,
	adversePregnancyHistory: 1,
	malignancy: 2,
	plasterCast: 2,
	centralVenousAccess: 2,
	previousDvtOrPe: 3,
	familyHistoryOfThrombosis: 3,
	factorVLeiden: 3,
	prothrombinMutation: 3,
	elevatedHomocysteine: 3,
	lupusAnticoagulant: 3,
	anticardiolipinAntibodies: 3,
	heparinInducedThrombocytopenia: 3,
	otherThrombophilia: 3,
	hipPelvisOrLegFracture: 5,
	stroke: 5,
	multipleTrauma: 5,
	spinalCordInjury: 5,
}
const ZERO_POINT_CHOICES = { ageGroup: 'under-41', surgery: 'none', mobility: 'ambulatory' }

const calculateScore = (items, choices = {}) =>
	runCalculator(caprini, {
		...ZERO_POINT_CHOICES,
		...choices,
		...Object.fromEntries(items.map((item) => [item, true])),
	})

test.each(Object.entries(POINTS))('scores %s as %d', (item, points) => {
	expect(calculateScore([item]).value).toBe(points)
})

test.each([
	['ageGroup', '41-60', 1],
	['ageGroup', '61-74', 2],
	['ageGroup', '75-or-over', 3],
	['surgery', 'minor', 1],
	['surgery', 'arthroscopic', 2],
	['surgery', 'major', 2],
	['surgery', 'laparoscopic', 2],
	['surgery', 'lower-extremity-arthroplasty', 5],
	['mobility', 'medical-bed-rest', 1],
	['mobility', 'confined-to-bed-over-72-hours', 2],
])('scores %s %s as %d', (key, option, points) => {
	expect(calculateScore([], { [key]: option }).value).toBe(points)
})

test('scores the maximum of 76 with every risk factor', () => {
	const choices = {
		ageGroup: '75-or-over',
		surgery: 'lower-extremity-arthroplasty',
		mobility: 'confined-to-bed-over-72-hours',
	}
	expect(calculateScore(Object.keys(POINTS), choices).value).toBe(76)
})

test('declares the range 0 to 76', () => {
	expect(caprini.result).toMatchObject({ min: 0, max: 76 })
})

test.each([
	[0, 'low', 'low', []],
	[1, 'low', 'low', ['copd']],
	[2, 'moderate', 'moderate', ['malignancy']],
	[3, 'high', 'high', ['factorVLeiden']],
	[4, 'high', 'high', ['factorVLeiden', 'copd']],
	[5, 'highest', 'high', ['stroke']],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})

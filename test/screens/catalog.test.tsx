import { formatOptionName } from '@/components/form/choice-option'
import { loadCalculators, listCalculatorIds } from '@/content/calculators/registry'
import { categories } from '@/content/categories'
import { isBlank } from '@/lib/calculation/entries'
import { validateInputs } from '@/lib/calculation/validate'
import { listVisibleSteps } from '@/lib/calculation/wizard'
import { getUnit, getUnitLabel } from '@/lib/units/quantity'
import { sampleResults } from '../arbitrary-entries'
import { enterText, openRoute, pressButton, pressByRole, queryResult, selectOption } from '../interactions'
import { renderApp } from '../render-app'

async function fillField(input, text, entry) {
	const label = text.label.en
	if (input.kind === 'boolean') return pressByRole('switch', label)
	if (input.kind === 'choice') {
		const { symbol } = input.options.find(({ value }) => value === entry)
		return selectOption(label, formatOptionName({ symbol, label: text.options[entry].label.en }))
	}
	if (input.quantity.units.length > 1) {
		await selectOption(`Unit: ${label}`, getUnitLabel(getUnit(input.quantity, entry.unit), 'en'))
	}
	return enterText(label, entry.text)
}

/** Returns the input keys of each wizard step, or one list for a plain form. */
function listPages(calculator, entries) {
	const { values, visibleKeys } = validateInputs(calculator, entries)
	const keys = visibleKeys.filter((key) => !isBlank(entries[key]))
	if (!calculator.steps) return [keys]
	return listVisibleSteps(calculator, values).map(({ section }) =>
		keys.filter((key) => calculator.inputs[key].section === section),
	)
}

async function expectResult(calculator) {
	const [{ entries, result }] = sampleResults(calculator, 1)
	for (const keys of listPages(calculator, entries)) {
		for (const key of keys) await fillField(calculator.inputs[key], calculator.text.inputs[key], entries[key])
		await pressButton(/^(Calculate|Next|Skip this step|Show summary)$/)
	}
	expect(queryResult()).toHaveAccessibleName(calculator.text.bands[result.labelKey].label.en, {
		exact: false,
	})
}

test('the categories hold 166 calculators', () => {
	expect(categories.flatMap(({ id }) => listCalculatorIds(id))).toHaveLength(166)
})

// One app start per category, because a start is slow.
test.each(categories)('every calculator in $id gives a result through its screen', async ({ id }) => {
	const app = await renderApp({ url: '/settings', isPro: true })
	for (const calculator of loadCalculators(listCalculatorIds(id))) {
		await openRoute(`/calculator/${calculator.id}`)
		await expectResult(calculator).catch((cause) => {
			throw new Error(`Calculator "${calculator.id}" did not give the expected result`, { cause })
		})
		await app.pressBackButton()
	}
})

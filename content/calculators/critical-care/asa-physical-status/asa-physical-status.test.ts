import { findOptionValue, findRow, runCalculator } from '@/test/run-calculator'
import { asaPhysicalStatus } from './asa-physical-status'

// Expected values: the ASA Physical Status Classification System.
const calculate = (physicalStatus, emergency) =>
	runCalculator(asaPhysicalStatus, { physicalStatus, emergency })

test.each([
	['No disease', 'I'],
	['Mild disease that hardly limits daily life', 'II'],
	['Serious disease that clearly limits daily life', 'III'],
	['Serious disease that keeps life in danger', 'IV'],
	['Likely to die unless operated on', 'V'],
	['Organ donation after confirmed brain death', 'VI'],
])('classifies "%s" as ASA %s', (label, symbol) => {
	expect(calculate(findOptionValue(asaPhysicalStatus, 'physicalStatus', label)).band.symbol).toBe(symbol)
})

test('adds the suffix E in an emergency without changing the class', () => {
	expect(calculate('iii', true)).toMatchObject({ value: 'iii', notation: 'ASA III E' })
})

test('lists the suffix in the breakdown', () => {
	expect(findRow(calculate('iii', true), 'emergency').symbol).toBe('E')
})

test('alerts in an emergency even in class I', () => {
	expect(calculate('i', true).alerts).toEqual(['emergency'])
})

test('has no suffix for an elective procedure', () => {
	expect(calculate('iii', false).notation).toBeUndefined()
})

test('has no suffix in class VI', () => {
	expect(calculate('vi', true).notation).toBeUndefined()
})

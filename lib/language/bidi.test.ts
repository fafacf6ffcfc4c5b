import { isolateValues } from './bidi'

const listIsolates = (text) => isolateValues(text, 'ar').match(/(?<=\u2066)[^\u2069]*(?=\u2069)/g) ?? []

const SENTENCES = [
	['العمر 65–74 سنة', ['65–\u206074']],
	['العمر ≥ 65', ['≥ 65']],
	['اليوريا أعلى من 42 mg/dL، أو BUN أعلى من 19.6 mg/dL', ['42 mg/dL', 'BUN', '19.6 mg/dL']],
	['أقل من 2% عند المجموع 0 أو 1.', ['2%', '0', '1']],
	['من −3 إلى +3', ['−3', '+3']],
	['الحرارة أعلى من 38 °C (100.4 °F)', ['38 °C (100.4 °F)']],
	['المعادلة (140 − (104 + 24)) ÷ 2', ['(140 − (104 + 24)) ÷ 2']],
	['مقياس GCS (أقل من 15)', ['GCS', '15']],
	['المجموع 3. PaO₂: 60 mmHg · +1', ['3', 'PaO₂', '60 mmHg', '+1']],
	['اختر «T1a» هنا', ['T1a']],
	['• pH أقل من 7.35', ['pH', '7.35']],
	['نعم / لا', []],
]

test.each(SENTENCES)('isolates the values of "%s"', (text, expected) => {
	expect(listIsolates(text)).toEqual(expected)
})

test.each(SENTENCES)('adds only invisible characters to "%s"', (text) => {
	expect(isolateValues(text, 'ar').replace(/[\u200f\u2060\u2066\u2069]/g, '')).toBe(text)
})

test.each(['en', 'de'])('leaves text in %s unchanged', (language) => {
	expect(isolateValues('65–74', language)).toBe('65–74')
})

test('isolates a citation as a whole', () => {
	expect(isolateValues('Thorax. 2003;58(5):377-382.', 'ar')).toBe('\u2066Thorax. 2003;58(5):377-382.\u2069')
})

test('marks a sentence that starts with a Latin abbreviation as right-to-left', () => {
	expect(isolateValues('INR مرتفع', 'ar')).toBe('\u200f\u2066INR\u2069 مرتفع')
})

test('isolates each line, because a line break ends an isolate', () => {
	expect(isolateValues('65–74\n≥ 75', 'ar')).toBe('\u206665–74\u2069\n\u2066≥ 75\u2069')
})

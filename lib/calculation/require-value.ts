/** Narrows a value that a definition guarantees, such as that of a conditional input that is visible. */
export function requireValue<Value>(value: Value | undefined): Value {
	if (value === undefined) throw new TypeError('Expected value to be defined')
	return value
}

/** Text of inputs that several gastroenterology calculators share. */
export const gastroenterologyInputText = {
	ast: { label: { en: 'AST', de: 'AST (GOT)', ar: 'إنزيم AST' } },
	bilirubin: { label: { en: 'Total bilirubin', de: 'Gesamtbilirubin', ar: 'البيليروبين الكلي' } },
	inr: { label: { en: 'INR', de: 'INR', ar: 'النسبة المعيارية الدولية (INR)' } },
}

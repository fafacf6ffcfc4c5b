import type { Translated } from '@/lib/language/language'
import type { Quantity } from '@/lib/units/quantity'
import * as quantities from './quantities'

export const convertibleQuantities: Quantity[] = Object.values(quantities).filter(
	({ units }) => units.length > 1,
)

export const commonQuantities: [Quantity, ...Quantity[]] = [
	quantities.creatinine,
	quantities.glucose,
	quantities.urea,
	quantities.bilirubin,
	quantities.hemoglobin,
	quantities.hba1c,
	quantities.temperature,
]

/** Abbreviations and other names by quantity id, for the converter's search. */
export const quantityAliases: Record<string, Partial<Translated>> = {
	bicarbonate: { en: 'HCO3' },
	calcium: { de: 'Kalzium' },
	estradiol: { en: 'estradiol E2' },
	ethanol: { en: 'alcohol', de: 'Alkohol', ar: 'كحول' },
	folate: { en: 'folic acid', ar: 'حمض الفوليك' },
	gasPressure: { en: 'PaO2 PaCO2 oxygen carbon dioxide', de: 'Blutgas BGA' },
	glucose: { en: 'blood sugar', de: 'Blutzucker', ar: 'سكر الدم جلوكوز' },
	hematocrit: { en: 'hematocrit Hct', de: 'Hkt' },
	hemoglobin: { en: 'hemoglobin Hb', ar: 'خضاب هيموجلوبين' },
	phosphate: { en: 'PO4' },
	plateletCount: { en: 'platelets PLT' },
	redBloodCellCount: { en: 'RBC erythrocytes' },
	temperature: { en: 'Celsius Fahrenheit fever', de: 'Fieber' },
	urea: { en: 'blood urea nitrogen' },
	uricAcid: { en: 'urate' },
	whiteBloodCellCount: { en: 'WBC leukocytes' },
}

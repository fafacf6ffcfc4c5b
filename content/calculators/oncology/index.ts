import type { CalculatorLoaders } from '../loaders'

export const oncologyLoaders: CalculatorLoaders = {
	'tnm-lung': () => require('./tnm-lung/tnm-lung').tnmLung,
	'tnm-breast': () => require('./tnm-breast/tnm-breast').tnmBreast,
	'tnm-colorectal': () => require('./tnm-colorectal/tnm-colorectal').tnmColorectal,
	'tnm-prostate': () => require('./tnm-prostate/tnm-prostate').tnmProstate,
	'tnm-stomach': () => require('./tnm-stomach/tnm-stomach').tnmStomach,
	'tnm-pancreas': () => require('./tnm-pancreas/tnm-pancreas').tnmPancreas,
	'tnm-kidney': () => require('./tnm-kidney/tnm-kidney').tnmKidney,
	'tnm-bladder': () => require('./tnm-bladder/tnm-bladder').tnmBladder,
	'tnm-melanoma': () => require('./tnm-melanoma/tnm-melanoma').tnmMelanoma,
	'figo-cervix': () => require('./figo-cervix/figo-cervix').figoCervix,
	'figo-ovary': () => require('./figo-ovary/figo-ovary').figoOvary,
	lugano: () => require('./lugano/lugano').lugano,
	'r-iss': () => require('./r-iss/r-iss').rIss,
	'isup-grade-group': () => require('./isup-grade-group/isup-grade-group').isupGradeGroup,
	ecog: () => require('./ecog/ecog').ecog,
}

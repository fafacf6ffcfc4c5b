/** The items that TIMI and GRACE share. */
export const acuteCoronaryInputText = {
	stDeviation: {
		label: { en: 'ST deviation', de: 'ST-Strecken-Abweichung', ar: 'انحراف قطعة ST' },
		hint: {
			en: 'Depression or elevation on the first ECG',
			de: 'Senkung oder Hebung im Aufnahme-EKG',
			ar: 'انخفاض أو ارتفاع في أول تخطيط للقلب',
		},
	},
	elevatedCardiacMarkers: {
		label: { en: 'Raised cardiac markers', de: 'Erhöhte kardiale Marker', ar: 'ارتفاع الواسمات القلبية' },
		hint: {
			en: 'Troponin or CK-MB above the upper reference limit',
			de: 'Troponin oder CK-MB über der oberen Referenzgrenze',
			ar: 'التروبونين أو CK-MB فوق الحد المرجعي الأعلى',
		},
	},
}

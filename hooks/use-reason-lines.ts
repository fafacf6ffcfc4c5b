import { useLingui } from '@lingui/react/macro'
import { findTopicLabel, findTraitLabel } from '@/content/compass'
import type { Reasons } from '@/lib/compass/reasons'
import type { Translated } from '@/lib/language/language'
import type { Tone } from '@/styles/palettes'
import { useLanguage } from './use-language'

const LIST_SEPARATORS: Translated = { en: ', ', de: ', ', ar: '، ' }

interface ReasonLine {
	text: string
	tone: Tone
}

/** Words the reasons for a specialty's rank. */
export function useReasonLines(reasons: Reasons): ReasonLine[] {
	const { t } = useLingui()
	const language = useLanguage()
	const { largestDifference } = reasons

	function createLines(
		labels: (Translated | undefined)[],
		tone: Tone,
		formatText: (items: string) => string,
	): ReasonLine[] {
		const items = labels.flatMap((label) => label?.[language] ?? []).join(LIST_SEPARATORS[language])
		return items === '' ? [] : [{ text: formatText(items), tone }]
	}

	return [
		...createLines(reasons.matchedNoGos.map(findTraitLabel), 'critical', (items) => t`No-go: ${items}`),
		...createLines(
			reasons.missingMustHaves.map(findTraitLabel),
			'moderate',
			(items) => t`Missing must-have: ${items}`,
		),
		...createLines(
			reasons.closestMatches.map(findTopicLabel),
			'neutral',
			(items) => t`Matches what you like: ${items}.`,
		),
		...createLines(
			reasons.avoidedDislikes.slice(0, 1).map(findTopicLabel),
			'neutral',
			(items) => t`Has little of what you dislike: ${items}.`,
		),
		...createLines(largestDifference ? [findTopicLabel(largestDifference)] : [], 'neutral', (items) =>
			largestDifference?.direction === 'more'
				? t`More than you asked for: ${items}.`
				: t`Less than you asked for: ${items}.`,
		),
	]
}

import { useLingui } from '@lingui/react/macro'
import { useMemo, useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Sheet } from '@/components/ui/Sheet'
import { SPECIALTY_PROFILES } from '@/content/compass'
import { findSpecialty } from '@/content/specialties'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { requireValue } from '@/lib/calculation/require-value'
import type { UserProfile } from '@/lib/compass/profile'
import { rankSpecialties } from '@/lib/compass/ranking'
import { OrientationNotice } from './CompassIntroduction'
import { ProfileComparison } from './ProfileComparison'
import { RankingRow } from './RankingRow'

const FIRST_PAINT_ROW_COUNT = 2

export function Ranking({ user }: { user: UserProfile }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const [comparedId, setComparedId] = useState<string>()
	const ranking = useMemo(() => {
		const getName = (specialtyId: string): string => requireValue(findSpecialty(specialtyId)).name[language]
		return rankSpecialties(user, SPECIALTY_PROFILES, { getName, language })
	}, [user, language])
	const rows = useProgressiveList(ranking, FIRST_PAINT_ROW_COUNT)
	const specialtyCount = ranking.length

	return (
		<>
			<ProfileComparison answers={user.answers} specialtyId={requireValue(ranking[0]).specialtyId} />
			<Section title={t`Best matches of ${specialtyCount}`}>
				<ListCard>
					{rows.map((entry, index) => (
						<RankingRow key={entry.specialtyId} rank={index + 1} entry={entry} onCompare={setComparedId} />
					))}
				</ListCard>
			</Section>
			<OrientationNotice />
			{comparedId !== undefined && (
				<Sheet title={t`You and this specialty`} onClose={() => setComparedId(undefined)}>
					<ProfileComparison answers={user.answers} specialtyId={comparedId} />
					<Button variant="plain" label={t`Close`} onPress={() => setComparedId(undefined)} />
				</Sheet>
			)}
		</>
	)
}

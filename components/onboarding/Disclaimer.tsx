import { useLingui } from '@lingui/react/macro'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { BulletList } from '@/components/ui/BulletList'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'

export function Disclaimer(): ReactNode {
	const { t } = useLingui()
	return (
		<>
			<Notice
				icon={TriangleAlert}
				title={t`Medical disclaimer`}
				message={t`Gradus is a reference aid. It does not diagnose, recommend treatment or dose medication. Check each result against its source and your local guidelines. In an emergency, call your local emergency number.`}
			/>
			<Card>
				<BulletList
					icon={ShieldCheck}
					items={[
						t`Everything is calculated on this phone.`,
						t`No field takes a name or another identifier.`,
						t`There is no account, tracking or advertising.`,
					]}
				/>
			</Card>
		</>
	)
}

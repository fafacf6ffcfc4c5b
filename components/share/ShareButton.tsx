import { useLingui } from '@lingui/react/macro'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import type { Result } from '@/lib/calculation/calculate'
import { ShareSheet } from './ShareSheet'

export function ShareButton({ result }: { result: Result }): ReactNode {
	const { t } = useLingui()
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<IconButton icon={Share} label={t`Share`} onPress={() => setIsOpen(true)} />
			{isOpen && <ShareSheet result={result} onClose={() => setIsOpen(false)} />}
		</>
	)
}

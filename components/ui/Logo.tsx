import type { ReactNode } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { usePalette } from '@/hooks/use-theme'
import { logo } from '@/styles/logo'

export function Logo({ size }: { size: number }): ReactNode {
	const { accent, onAccent } = usePalette()
	return (
		<Svg aria-hidden width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
			<Rect width={logo.size} height={logo.size} rx={logo.cornerRadius} fill={accent} />
			<Path
				d={logo.stairPath}
				fill="none"
				stroke={onAccent}
				strokeWidth={logo.stairWidth}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
			<Circle {...logo.dot} fill={onAccent} />
		</Svg>
	)
}

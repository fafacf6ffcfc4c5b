import { createContext, use, type ReactNode } from 'react'
import { Text as NativeText } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'
import { isolateValues } from '@/lib/language/bidi'
import { splitByMatches } from '@/lib/search/highlight'

/** The normalized words that a search matched. */
export const MatchedTermsContext = createContext<readonly string[]>([])

/** Content for a `Text`, with the matched words highlighted. */
export function HighlightedText({ text }: { text: string }): ReactNode {
	const styles = useStyles()
	return splitByMatches(isolateValues(text, useLanguage()), use(MatchedTermsContext)).map((segment, index) =>
		segment.isMatch ? (
			<NativeText key={index} style={styles.match}>
				{segment.text}
			</NativeText>
		) : (
			segment.text
		),
	)
}

const useStyles = createThemedStyles((palette) => ({
	match: { color: palette.accent, backgroundColor: palette.accentContainer },
}))

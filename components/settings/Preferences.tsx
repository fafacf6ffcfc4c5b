import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { ListCard } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useStores } from '@/hooks/use-app-context'
import { LANGUAGES } from '@/lib/language/language'
import { setDefaultUnits } from '@/stores/settings'
import { spacing } from '@/styles/tokens'
import { LANGUAGE_NAMES } from './language-names'

interface PreferenceProps<Value extends string> {
	label: string
	hint?: string
	segments: { value: Value; label: string }[]
	selectedValue: Value
	onSelect: (value: Value) => void
}

function Preference<Value extends string>({ hint, ...props }: PreferenceProps<Value>): ReactNode {
	return (
		<Column gap="s" style={styles.preference}>
			<Column>
				<Text variant="label">{props.label}</Text>
				{hint !== undefined && (
					<Text variant="secondary" tone="neutral">
						{hint}
					</Text>
				)}
			</Column>
			<SegmentedControl {...props} />
		</Column>
	)
}

export function Preferences(): ReactNode {
	const { t } = useLingui()
	const store = useStores().settings
	const settings = useStore(store)
	return (
		<ListCard>
			<Preference
				label={t`Language`}
				segments={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
				selectedValue={settings.language}
				onSelect={(language) => store.setState({ language })}
			/>
			<Preference
				label={t`Theme`}
				segments={[
					{ value: 'system', label: t`System` },
					{ value: 'light', label: t`Light` },
					{ value: 'dark', label: t`Dark` },
				]}
				selectedValue={settings.theme}
				onSelect={(theme) => store.setState({ theme })}
			/>
			<Preference
				label={t`Mode`}
				hint={t`Changes the wording, never the score.`}
				segments={[
					{ value: 'physician', label: t`Physician` },
					{ value: 'patient', label: t`Patient` },
				]}
				selectedValue={settings.mode}
				onSelect={(mode) => store.setState({ mode })}
			/>
			<Preference
				label={t`Default units`}
				hint={t`Each field remembers the unit that you last chose, until you change this.`}
				segments={[
					{ value: 'si', label: t`SI (µmol/L)` },
					{ value: 'us', label: t`US (mg/dL)` },
				]}
				selectedValue={settings.defaultUnits}
				onSelect={(defaultUnits) => setDefaultUnits(store, defaultUnits)}
			/>
		</ListCard>
	)
}

const styles = StyleSheet.create({
	preference: { padding: spacing.l },
})

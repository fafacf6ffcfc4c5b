import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useMemo } from 'react'
import type { ReportLabels } from '@/lib/report/report'

export function useReportLabels(): ReportLabels {
	const { t } = useLingui()
	return useMemo(
		() => ({
			yes: t`Yes`,
			no: t`No`,
			met: t`Met`,
			notMet: t`Not met`,
			total: t`Total`,
			result: t`Result`,
			inputs: t`Inputs`,
			why: t`Why?`,
			interpretation: t`Interpretation`,
			source: t`Source`,
			comparison: t`For comparison`,
			stagingNote: t`Confirm the stage against the primary manual.`,
			disclaimer: t`A reference aid. It does not diagnose, recommend treatment or replace clinical judgement.`,
			modes: { physician: t`Physician`, patient: t`Patient` },
			formatPointsUnit: (points, maxPoints) =>
				maxPoints === undefined
					? t`${plural(points, { one: 'point', other: 'points' })}`
					: t`${plural(maxPoints, { other: `of ${maxPoints} points` })}`,
		}),
		[t],
	)
}

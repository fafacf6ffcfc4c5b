export type Verdict = 'passed' | 'failed' | 'skipped'

/** Prints the closing line of a verification and sets the exit status. */
export function printSummary(verdicts: readonly Verdict[]): void {
	const countVerdicts = (expected: Verdict): number =>
		verdicts.filter((verdict) => verdict === expected).length
	console.log(
		`${countVerdicts('passed')} passed, ${countVerdicts('failed')} failed, ${countVerdicts('skipped')} skipped`,
	)
	process.exitCode = verdicts.includes('failed') ? 1 : 0
}

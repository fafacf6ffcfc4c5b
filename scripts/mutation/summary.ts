/** Prints the closing line of a mutation run and sets the exit status. */
export function printMutationSummary(mutantCount: number, survivorCount: number): void {
	const killedCount = mutantCount - survivorCount
	const percentage = mutantCount === 0 ? 100 : (100 * killedCount) / mutantCount
	console.log(`${killedCount} killed, ${survivorCount} survived, ${percentage.toFixed(1)} % killed`)
	process.exitCode = survivorCount > 0 ? 1 : 0
}

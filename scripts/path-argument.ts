/** Returns the first command-line argument, or exits with `usage`. */
export function readPathArgument(usage: string): string {
	const path = process.argv[2]
	if (path) return path
	console.error(`Usage: ${usage}`)
	process.exit(2)
}

import type { Repository } from '@/services/repository'

/** A Repository in memory, whose reads and writes can fail or be delayed per key. */
export class MemoryRepository implements Repository {
	readonly records = new Map<string, string>()
	readonly unreadableKeys = new Set<string>()
	readonly unwritableKeys = new Set<string>()
	readonly writtenKeys: string[] = []
	private readonly readDelays = new Map<string, Promise<void>>()

	/** `envelopes` holds the `{ version, state }` of each key. */
	constructor(envelopes: Record<string, unknown> = {}) {
		for (const [key, envelope] of Object.entries(envelopes)) this.records.set(key, JSON.stringify(envelope))
	}

	async readRecord(key: string) {
		await this.readDelays.get(key)
		if (this.unreadableKeys.has(key)) throw new Error(`Read of "${key}" failed`)
		return this.records.get(key) ?? null
	}

	async writeRecord(key: string, json: string) {
		if (this.unwritableKeys.has(key)) throw new Error(`Write of "${key}" failed`)
		this.writtenKeys.push(key)
		this.records.set(key, json)
	}

	/** Keeps reads of `key` pending. Returns the function that lets them finish. */
	delayRead(key: string) {
		let finishRead = () => {}
		this.readDelays.set(key, new Promise((resolve) => (finishRead = resolve)))
		return finishRead
	}

	getState(key: string) {
		return JSON.parse(this.records.get(key) ?? '{}').state
	}

	setState(key: string, state: unknown, version = 1) {
		this.records.set(key, JSON.stringify({ version, state }))
	}
}

import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

export interface PreviewServer {
	url: string
	close: () => void
}

/** Serves a web export on a free loopback port. Unknown paths get index.html, as deep links need. */
export async function startPreviewServer(directory = 'dev/dist'): Promise<PreviewServer> {
	const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1')
	await once(server, 'listening')
	return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() }
}

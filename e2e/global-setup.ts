import { startPreviewServer } from '@/scripts/preview/server'

export default async function startServer() {
	const server = await startPreviewServer()
	process.env.PREVIEW_URL = server.url
	return server.close
}

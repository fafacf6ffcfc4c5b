import type { Services } from '@/services/services'
import { deviceSystem } from '@/services/system'
import { captureElement } from './capture-element'
import { useDevState } from './dev-state'

const A4_PIXELS = { width: 794, height: 1123 }
const DIALOG_PADDING = 12

/** Shows what a phone would hand to another app. */
function showOutput(title: string, content: HTMLElement): void {
	const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title })
	const closeButton = Object.assign(document.createElement('button'), { textContent: `Close: ${title}` })
	dialog.style.cssText = `padding: ${DIALOG_PADDING}px; border: 0; border-radius: 12px`
	closeButton.style.cssText = 'display: block; width: 100%; min-height: 44px; margin-bottom: 8px'
	closeButton.onclick = () => dialog.close()
	dialog.onclose = () => dialog.remove()
	dialog.append(closeButton, content)
	document.body.append(dialog)
	dialog.showModal()
}

function showText(title: string, text: string): void {
	const paragraph = Object.assign(document.createElement('p'), { textContent: text, dir: 'auto' })
	paragraph.style.cssText = 'white-space: pre-wrap; font: 14px/1.4 sans-serif'
	showOutput(title, paragraph)
}

/** Stand-ins for what a browser lacks. */
export const browserServices: Pick<Services, 'mail' | 'sharing' | 'system'> = {
	mail: {
		openComposer: async ({ recipients, subject, body }) =>
			showText('Mail draft', `To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${body}`),
	},
	sharing: {
		shareText: async (text) => showText('Shared text', text),
		async shareImage(view, baseName) {
			if (!(view.current instanceof HTMLElement)) throw new TypeError('Expected view to be a mounted element')
			const src = await captureElement(view.current)
			const image = Object.assign(new Image(), { src, alt: baseName })
			image.style.cssText = 'width: 360px; max-width: 100%'
			showOutput(`${baseName}.png`, image)
		},
		async sharePdf(html, baseName) {
			const frame = Object.assign(document.createElement('iframe'), {
				srcdoc: html,
				title: baseName,
				...A4_PIXELS,
			})
			frame.style.zoom = String(Math.min(1, (window.innerWidth * 0.8) / A4_PIXELS.width))
			showOutput(`${baseName}.pdf`, frame)
		},
		removeTemporaryFiles: async () => {},
	},
	system: {
		...deviceSystem,
		setLayoutDirection: (direction) => useDevState.setState({ direction }),
		interceptBackButton: () => () => {},
	},
}

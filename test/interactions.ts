import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Modal } from 'react-native'

type Name = string | RegExp

/** Runs `action`, then the renders and settled promises that follow from it. */
export async function runAction(action: () => unknown) {
	await act(async () => void action())
}

export function pressElement(element) {
	return runAction(() => fireEvent.press(element))
}

export function getButton(name: Name) {
	return screen.getByRole('button', { name })
}

export function queryButton(name: Name) {
	return screen.queryByRole('button', { name })
}

export function pressButton(name: Name) {
	return pressElement(getButton(name))
}

/** Presses twice before the screen can render again. */
export function doublePressButton(name: Name) {
	const button = getButton(name)
	return runAction(() => {
		fireEvent.press(button)
		fireEvent.press(button)
	})
}

export function pressByRole(role: 'checkbox' | 'radio' | 'switch', name: Name) {
	return pressElement(screen.getByRole(role, { name }))
}

export function getOption(groupName: Name, optionName: Name) {
	const group = screen.getAllByLabelText(groupName).find(({ props }) => props.role === 'radiogroup')
	return within(group).getByRole('radio', { name: optionName })
}

export function selectOption(groupName: Name, optionName: Name) {
	return pressElement(getOption(groupName, optionName))
}

export function getField(label: Name) {
	return screen.getByLabelText(label)
}

export function enterText(label: Name, text: string) {
	const field = getField(label)
	return runAction(() => fireEvent.changeText(field, text))
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name: string) {
	return pressElement(screen.getByRole(/^(button|tab)$/, { name }))
}

export function openRoute(pathname: string) {
	return runAction(() => router.push(pathname))
}

export function getHeading(name: Name) {
	return screen.getByRole('heading', { name })
}

/** Returns the result's headline, or null if no result is shown. */
export function queryResult() {
	return screen.queryByLabelText(/^(Result|Ergebnis|النتيجة): /)
}

/** While a modal is open, Android gives the back button to it and not to the app's listeners. */
export function pressModalBackButton() {
	return runAction(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'))
}

/** Runs the timers that are already scheduled for the next frame. */
export function advanceFrame() {
	return runAction(() => jest.advanceTimersByTime(0))
}

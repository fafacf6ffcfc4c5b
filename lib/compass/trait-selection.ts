import type { UserProfile } from './profile'

export type TraitSelection = Pick<UserProfile, 'noGos' | 'mustHaves'>

/** Toggles `traitId` in the list `listName` and removes it from the other list, so no trait is in both. */
export function toggleTrait(
	selection: TraitSelection,
	listName: keyof TraitSelection,
	traitId: string,
): TraitSelection {
	const otherTraits = {
		noGos: selection.noGos.filter((id) => id !== traitId),
		mustHaves: selection.mustHaves.filter((id) => id !== traitId),
	}
	if (selection[listName].includes(traitId)) return otherTraits
	return { ...otherTraits, [listName]: [...otherTraits[listName], traitId] }
}

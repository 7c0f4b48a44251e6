/** On phones the keyboard keeps the key that cancels a composition to itself. */
export function useCompositionEscape(): void {}

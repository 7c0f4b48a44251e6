/** Phones give the focus back to what opened an overlay by themselves. */
export function useOpenerFocus(): void {}

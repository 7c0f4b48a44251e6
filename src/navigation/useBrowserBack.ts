/** On phones every way back goes through the navigator. */
export function useBrowserBack(_isBlocked: boolean, _onBlocked: () => void): void {}

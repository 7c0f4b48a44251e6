/** A phone reports a paste only once it is in the field. */
export function useLargePaste(_maxLength: number, _onPaste: (text: string) => void): void {}

/** Browsers speak an alert or a live region by themselves. */
export function announce(_text: string): void {}

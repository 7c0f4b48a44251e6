/** Resolves once the screen has shown the current state, so that slow work never delays a tap. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

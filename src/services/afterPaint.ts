/** Two frames: time for the drawing to reach the screen, and for a queued key or tap to go first. */
const PAUSE_MS = 32;

/**
 * Runs `work` once the screen has shown the current state, so that it never delays a tap. The
 * returned function cancels it.
 */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work, PAUSE_MS);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

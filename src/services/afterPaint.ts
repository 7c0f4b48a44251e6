/**
 * Runs `work` once the screen has shown the current state, so that it never delays a tap. The
 * returned function cancels it.
 */
export function afterPaint(work: () => void): () => void {
  // A frame's callbacks run before it is drawn, so the second one follows the first drawing.
  let frame = requestAnimationFrame(() => {
    frame = requestAnimationFrame(work);
  });
  return () => cancelAnimationFrame(frame);
}

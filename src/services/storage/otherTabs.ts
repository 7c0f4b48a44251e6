/** A phone has no other tabs. */
export function onOtherTabWrite(_listener: () => void): () => void {
  return () => {};
}

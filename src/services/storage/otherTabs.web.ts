import { UNSAVED_KEY } from "./keys";

export function onOtherTabWrite(listener: () => void): () => void {
  const handle = ({ key }: StorageEvent): void => {
    // Drafts change on every keystroke, and no other tab shows them.
    if (key !== UNSAVED_KEY) listener();
  };
  window.addEventListener("storage", handle);
  return () => window.removeEventListener("storage", handle);
}

import { useEffect } from "react";

import { isComposing } from "../ui/keys";

/**
 * A Modal closes when Escape is let go. By then a composition that it cancelled is over, so this
 * remembers the key going down, and holds that release back.
 */
export function useCompositionEscape(): void {
  useEffect(() => {
    let wasComposing = false;
    const onKey = (event: KeyboardEvent): void => {
      if (event.type === "keydown") wasComposing = isComposing(event);
      else if (wasComposing && event.key === "Escape") event.stopPropagation();
    };
    window.addEventListener("keydown", onKey, true);
    window.addEventListener("keyup", onKey, true);
    return () => {
      window.removeEventListener("keydown", onKey, true);
      window.removeEventListener("keyup", onKey, true);
    };
  }, []);
}

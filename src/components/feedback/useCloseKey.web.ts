import { useEffectEvent, useLayoutEffect } from "react";

import { isComposing } from "../ui/keys";

/**
 * Hears Escape in the Modal's place. The Modal misses the key until a render after it has appeared,
 * and it also closes for the Escape that cancels a composition.
 */
export function useCloseKey(onRequestClose: () => void): undefined {
  const requestClose = useEffectEvent(onRequestClose);
  useLayoutEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Escape" && !event.repeat && !isComposing(event)) requestClose();
    };
    window.addEventListener("keydown", onKeyDown, true);
    return () => window.removeEventListener("keydown", onKeyDown, true);
  }, []);
}

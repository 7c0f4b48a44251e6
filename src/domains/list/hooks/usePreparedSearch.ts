import { useEffect } from "react";

import { SEARCH_KEYS } from "@/core/view/search";
import { getState } from "@/store/state";

const SLICE_MS = 8;

/** Normalizes the rows' text in short slices once the search has the focus, before the first key. */
export function usePreparedSearch(isFocused: boolean): void {
  useEffect(() => {
    if (!isFocused) return undefined;
    const { releases } = getState();
    let step = 0;

    const work = (): void => {
      const deadline = Date.now() + SLICE_MS;
      do {
        const keyOf = SEARCH_KEYS[Math.floor(step / releases.length)];
        const release = releases[step % releases.length];
        if (!keyOf || !release) return;
        keyOf(release);
        step += 1;
      } while (step % 32 !== 0 || Date.now() < deadline);
      timer = setTimeout(work);
    };
    let timer = setTimeout(work);
    return () => clearTimeout(timer);
  }, [isFocused]);
}

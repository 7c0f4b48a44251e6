import { useEffect } from "react";

import { announce } from "@/components/feedback/announce";
import { selectTally } from "@/store/selectors";
import { getState, useNotebook } from "@/store/state";

/** Long enough for the next key of a search to come first. */
const PAUSE_MS = 600;

/** Has a phone's screen reader say "7 of 40 releases" when the filter changes. */
export function useSpokenTally(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useNotebook.subscribe((now, before) => {
      if (now.filter === before.filter) return;
      clearTimeout(timer);
      timer = setTimeout(() => announce(selectTally(getState())), PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}

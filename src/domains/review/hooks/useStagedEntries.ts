import { useEffect, useState } from "react";

import { afterPaint } from "@/services/afterPaint";
import { selectEntries, selectViewKey } from "@/store/selectors";
import { getState, useNotebook } from "@/store/state";

import type { Entry } from "../types/review";
import { screenfulOf, staged } from "../utils/staging";

/** More than FlashList mounts at the top of the list. */
const MOST_DRAWN = 40;

/**
 * The entries of a list that is `height` tall. For the first frame after a new filter, search, sort
 * or grouping, only the first screenful is new. The rows below it stay as they were, out of sight,
 * so the answer paints sooner.
 */
export function useStagedEntries(height: number): readonly Entry[] {
  const entries = useNotebook(selectEntries);
  const viewKey = useNotebook(selectViewKey);
  const [drawn, setDrawn] = useState<{ viewKey?: object; top: readonly Entry[] }>({ top: [] });

  useEffect(
    () =>
      afterPaint(() => setDrawn({ viewKey, top: selectEntries(getState()).slice(0, MOST_DRAWN) })),
    [viewKey]
  );

  if (drawn.viewKey === viewKey) return entries;
  return staged(entries, screenfulOf(entries, height), drawn.top);
}

import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { afterPaint } from "@/services/afterPaint";
import { selectEntries, selectViewKey } from "@/store/selectors";
import { getState, useNotebook } from "@/store/state";

import type { Entry } from "../types/review";

/** A window holds about one row for this much of its height, once the controls have their share. */
const HEIGHT_PER_ROW = 180;
/** More than FlashList mounts below the screen. */
const OFFSCREEN_ROWS = 12;

interface Drawn {
  viewKey: object | undefined;
  top: readonly Entry[];
}

/**
 * The list's entries. For the one frame after a new filter, search, sort or grouping, only the first
 * screenful is new: the rows below it stay as they were, so the answer paints sooner.
 */
export function useStagedEntries(): readonly Entry[] {
  const entries = useNotebook(selectEntries);
  const viewKey = useNotebook(selectViewKey);
  const screenful = Math.ceil(useWindowDimensions().height / HEIGHT_PER_ROW);
  const [drawn, setDrawn] = useState<Drawn>({ viewKey: undefined, top: [] });

  useEffect(() => {
    let isCurrent = true;
    void afterPaint().then(() => {
      const top = selectEntries(getState()).slice(0, screenful + OFFSCREEN_ROWS);
      if (isCurrent) setDrawn({ viewKey, top });
    });
    return () => {
      isCurrent = false;
    };
  }, [viewKey, screenful]);

  if (drawn.viewKey === viewKey || entries.length <= screenful) return entries;
  const first = entries.slice(0, screenful);
  const below = drawn.top
    .slice(screenful)
    .filter(({ id }) => !first.some((entry) => entry.id === id));
  return [...first, ...below].slice(0, entries.length);
}

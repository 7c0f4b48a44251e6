import { useEffect, useState } from "react";

import type { Entry } from "@/core/view/filter";
import { firstScreenful } from "@/core/view/screenful";
import { afterPaint } from "@/services/afterPaint";
import { selectEntries, selectViewKey } from "@/store/selectors";
import { useNotebook } from "@/store/state";

import { useList } from "../store/state";

/**
 * The entries of a list that is `height` tall. A new filter, search, sort or grouping paints only
 * its first screenful, so that the answer shows sooner. The rest follow a moment later.
 */
export function useStagedEntries(height: number): readonly Entry[] {
  const listed = useNotebook(selectEntries);
  const entries = useList((state) => state.heldEntries) ?? listed;
  const viewKey = useNotebook(selectViewKey);
  const [paintedKey, setPaintedKey] = useState<string>();
  useEffect(() => afterPaint(() => setPaintedKey(viewKey)), [viewKey]);
  return paintedKey === viewKey ? entries : firstScreenful(entries, height);
}

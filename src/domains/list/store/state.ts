import { create } from "zustand";

import type { Entry } from "@/core/view/filter";
import { refreshed } from "@/core/view/sections";
import { selectListedRows, selectViewKey } from "@/store/selectors";
import { useNotebook } from "@/store/state";

export interface Prompt {
  kind: "quickChange" | "delete";
  id: string;
}

interface ListState {
  /** The list as it stood before a swipe, while its rows hold their places. */
  heldEntries: readonly Entry[] | null;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The row that is slid aside. */
  swipedId: string | null;
  prompt: Prompt | null;
}

/** What only the list needs. */
export const useList = create<ListState>()(() => ({
  heldEntries: null,
  selectedIds: null,
  swipedId: null,
  prompt: null,
}));

/** The rows take their true places. A swipe ends with that, since its row may move or leave. */
export function releaseRows(): void {
  useList.setState({ heldEntries: null, swipedId: null });
}

/** Only a row that the view lists can be selected. */
export function select(isWanted: (id: string) => boolean): void {
  const listed = selectListedRows(useNotebook.getState()).map((row) => row.id);
  useList.setState({ selectedIds: new Set(listed.filter(isWanted)) });
}

/** Keeps the list's state true to the notebook, until the returned function is called. */
export function followNotebook(): () => void {
  const unsubscribe = useNotebook.subscribe((now, before) => {
    const isNewView =
      selectViewKey(now) !== selectViewKey(before) || now.settings !== before.settings;
    if (!isNewView && now.releases === before.releases) return;

    const { heldEntries, selectedIds } = useList.getState();
    if (heldEntries && !isNewView && now.releases.length === before.releases.length) {
      useList.setState({ heldEntries: refreshed(heldEntries, now.releases) });
    } else {
      releaseRows();
    }
    if (selectedIds) select((id) => selectedIds.has(id));
  });
  return () => {
    unsubscribe();
    useList.setState(useList.getInitialState());
  };
}

import { create } from "zustand";

import type { Damage, Notebook, WriteLock } from "@/core/notebook/notebook";
import { readSettings } from "@/core/notebook/settings";
import type { Release } from "@/core/release/release";
import { NO_FILTER, type Entry, type ListFilter } from "@/core/view/filter";

export interface ToastMessage {
  tone: "success" | "danger";
  title: string;
  detail?: string;
  action?: { label: "Undo" | "Show"; run: () => void };
}

export interface RowPrompt {
  kind: "quickChange" | "delete";
  id: string;
}

export interface NotebookState extends Notebook {
  isOpen: boolean;
  lock: WriteLock | null;
  /** The one-time warning. */
  damage: Damage | null;
  hasSaveFailed: boolean;
  /** The unsaved that were found at launch, which the list offers to resume. */
  recoveredDraftIds: readonly string[];

  filter: ListFilter;
  /** The list as it stood before a swipe, while its rows hold their places. */
  heldEntries: readonly Entry[] | null;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The row that is slid aside. */
  swipedId: string | null;
  rowPrompt: RowPrompt | null;
  /** The rows that Previous and Next step through, and the notebook when Detail was opened. */
  walk: { rows: readonly Release[]; releases: readonly Release[] };

  toast: ToastMessage | null;
}

/** The app's one store. Actions are plain functions in the files beside this one. */
export const useNotebook = create<NotebookState>()(() => ({
  releases: [],
  settings: readSettings({}),
  unsaved: [],
  isOpen: false,
  lock: null,
  damage: null,
  hasSaveFailed: false,
  recoveredDraftIds: [],
  filter: NO_FILTER,
  heldEntries: null,
  selectedIds: null,
  swipedId: null,
  rowPrompt: null,
  walk: { rows: [], releases: [] },
  toast: null,
}));

export const { getState, setState } = useNotebook;

export function findRelease(state: Notebook, id: string | null | undefined): Release | undefined {
  return state.releases.find((release) => release.id === id);
}

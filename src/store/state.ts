import { create } from "zustand";

import type { Damage, Notebook, WriteLock } from "@/core/notebook/notebook";
import { readSettings } from "@/core/notebook/settings";
import type { Release } from "@/core/release/release";
import { NO_FILTER, type ListFilter } from "@/core/view/filter";

export interface ToastMessage {
  tone: "success" | "danger";
  title: string;
  detail?: string;
  action?: { label: "Undo" | "Show"; run: () => void };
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

  toast: null,
}));

export const { getState, setState } = useNotebook;

export function findRelease(state: Notebook, id: string | null | undefined): Release | undefined {
  return state.releases.find((release) => release.id === id);
}

import { mergeFields } from "@/core/notebook/merge";
import type { UnsavedEdit } from "@/core/notebook/unsaved";
import { MAX_RELEASES } from "@/core/release/fields";
import type { ReleaseFields } from "@/core/release/release";
import { newRelease, revised, sameFields } from "@/core/release/rules";
import { newId } from "@/services/ids";
import { counted } from "@/utils/text";

import { commit } from "./commit";
import { save } from "./persistence";
import { selectNarrowed } from "./selectors";
import { findRelease, getState, setState } from "./state";
import { raiseToast } from "./toasts";
import { clearFilters } from "./viewActions";

/** Says why not, if there is no room for another release. */
export function ensureRoom(): boolean {
  if (getState().releases.length < MAX_RELEASES) return true;
  raiseToast({
    tone: "danger",
    title: "The notebook is full",
    detail: `It holds ${counted(MAX_RELEASES, "release")}. Export and delete some to add more.`,
  });
  return false;
}

/** A draft is stored only while it differs from what the editor opened with. */
export function keepUnsaved(draft: UnsavedEdit): void {
  if (sameFields(draft.values, draft.initial)) return discardUnsaved(draft.id);
  setState({ unsaved: [...otherUnsaved(draft.id), draft] });
  void save();
}

export function discardUnsaved(id: string): void {
  const unsaved = otherUnsaved(id);
  if (unsaved.length === getState().unsaved.length) return;
  setState({ unsaved });
  void save();
}

/**
 * Applies what the editor changed to the release as it stands now, or adds a release if there is
 * none. Returns false if there was no room.
 */
export function saveEdit(draft: UnsavedEdit, fields: ReleaseFields): boolean {
  const state = getState();
  const existing = findRelease(state, draft.releaseId);
  if (!existing && !ensureRoom()) return false;

  const now = new Date().toISOString();
  const saved = existing
    ? revised(existing, mergeFields(draft.initial, fields, existing), now)
    : newRelease(findRelease(state, draft.id) ? newId() : draft.id, fields, now);
  const releases = existing
    ? state.releases.map((row) => (row === existing ? saved : row))
    : [...state.releases, saved];

  void commit({ releases, unsaved: otherUnsaved(draft.id) }, () =>
    selectNarrowed(getState()).some((row) => row.id === saved.id)
      ? { title: "Release saved" }
      : {
          title: "Release saved",
          detail: "The current filter hides it.",
          action: { label: "Show", run: clearFilters },
        }
  );
  return true;
}

function otherUnsaved(id: string): UnsavedEdit[] {
  return getState().unsaved.filter((draft) => draft.id !== id);
}

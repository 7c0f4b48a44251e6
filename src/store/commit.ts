import { revert } from "@/core/notebook/revision";
import type { Release } from "@/core/release/release";

import { save } from "./persistence";
import { getState, setState, type NotebookState, type ToastMessage } from "./state";
import { raiseToast } from "./toasts";

type Report = Omit<ToastMessage, "tone">;

let latestCommit = 0;

/** Shows a change at once, and reports it when it is stored. It ends any earlier offer of Undo. */
export async function commit(changes: Partial<NotebookState>, report: () => Report): Promise<void> {
  const turn = ++latestCommit;
  setState({ ...changes, toast: null });
  const isSaved = await save();
  if (turn !== latestCommit) return;

  const { action, ...words } = report();
  raiseToast(
    isSaved
      ? { tone: "success", ...words, action }
      : {
          tone: "danger",
          title: "Could not save",
          action: action?.label === "Undo" ? action : undefined,
        }
  );
}

/** Commits new rows with an offer to bring back the ones that stand now. */
export function commitUndoable(after: readonly Release[], title: string): Promise<void> {
  const revision = { before: getState().releases, after };
  const undo = (): void => {
    const releases = revert(getState().releases, revision);
    void commit({ releases }, () => ({ title: "Change undone" }));
  };
  return commit({ releases: after }, () => ({ title, action: { label: "Undo", run: undo } }));
}

export function retrySave(): void {
  void commit({}, () => ({ title: "Changes saved" }));
}

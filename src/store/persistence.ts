import { isAlreadySaved } from "@/core/notebook/editing";
import { mergeNotebooks } from "@/core/notebook/merge";
import { afterPaint } from "@/services/afterPaint";
import { newId } from "@/services/ids";
import { deviceBackend } from "@/services/storage/backend";
import { NotebookStorage } from "@/services/storage/NotebookStorage";

import { getState, setState, useNotebook } from "./state";

let storage: NotebookStorage;
let lastSave = Promise.resolve(true);
let waitingSaves = 0;

/** Starts afresh from what is stored. */
export async function openNotebook(): Promise<void> {
  storage = new NotebookStorage(deviceBackend, newId);
  lastSave = Promise.resolve(true);

  const { notebook, lock, damage, needsWrite } = await storage.open();
  const unsaved = notebook.unsaved.filter((draft) => !isAlreadySaved(draft, notebook.releases));
  const hasStaleDrafts = unsaved.length < notebook.unsaved.length;
  setState({
    ...useNotebook.getInitialState(),
    ...notebook,
    unsaved: hasStaleDrafts ? unsaved : notebook.unsaved,
    recoveredDraftIds: unsaved.map((draft) => draft.id),
    lock,
    damage,
  });
  if (needsWrite || hasStaleDrafts) await saveNow();
  setState({ isOpen: true });
}

/** Saves once the screen shows the change. Resolves to whether the change is stored. */
export async function save(): Promise<boolean> {
  waitingSaves++;
  await new Promise<void>(afterPaint);
  waitingSaves--;
  return saveNow();
}

/** Saves run one at a time, and each writes whatever state is the newest when its turn comes. */
export function saveNow(): Promise<boolean> {
  lastSave = lastSave.then(synchronize).then(
    () => recordSave(true),
    () => recordSave(false)
  );
  return lastSave;
}

/** A hidden app paints no frames and may never come back. */
export function saveBeforeLeaving(): void {
  if (waitingSaves > 0 || getState().hasSaveFailed) void saveNow();
}

export function forgetDamage(): void {
  storage.forgetDamage();
  dismissDamage();
}

export function dismissDamage(): void {
  setState({ damage: null });
}

async function synchronize(): Promise<void> {
  const outside = await storage.readOutsideChange();
  if (outside) {
    const { base, notebook, lock, damage } = outside;
    // Rows that are missing from a damaged value were not deleted, so this tab's copies stay.
    const common = damage ? { ...base, releases: [] } : base;
    setState((state) => ({
      ...mergeNotebooks(common, state, notebook),
      lock,
      damage: damage ?? state.damage,
    }));
  }
  await storage.write(getState());
}

function recordSave(isSaved: boolean): boolean {
  if (getState().hasSaveFailed === isSaved) setState({ hasSaveFailed: !isSaved });
  return isSaved;
}

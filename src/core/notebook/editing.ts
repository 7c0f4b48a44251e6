import { editorFormSchema } from "@/core/release/form";
import { releaseFieldsSchema, type Release } from "@/core/release/release";
import { blankFields, duplicateFields, nextReleaseFields, sameFields } from "@/core/release/rules";

import type { EditorLink } from "./editorLink";
import type { Notebook } from "./notebook";
import type { UnsavedEdit } from "./unsaved";

/** What the editor opens with, or null if the link names a release that does not exist. */
export function editFor(id: string, link: EditorLink, notebook: Notebook): UnsavedEdit | null {
  const kept = notebook.unsaved.find((draft) => draft.id === id);
  if (kept) return kept;

  const { defaultStatus } = notebook.settings;
  const source = notebook.releases.find((release) => release.id === link.release);
  if (link.release !== undefined && !source) return null;

  let initial = source ? releaseFieldsSchema.parse(source) : blankFields(defaultStatus);
  if (link.as === "duplicate") initial = duplicateFields(initial);
  if (link.as === "next") initial = nextReleaseFields(initial, defaultStatus);
  return { id, releaseId: source && !link.as ? source.id : null, initial, values: initial };
}

/** True when the app ended between writing the release and removing its draft. */
export function isAlreadySaved(draft: UnsavedEdit, releases: readonly Release[]): boolean {
  const release = releases.find(({ id }) => id === draft.releaseId || id === draft.id);
  const fields = editorFormSchema.safeParse(draft.values).data;
  return !!release && !!fields && sameFields(fields, release);
}

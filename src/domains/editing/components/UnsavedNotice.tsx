import type { ReactNode } from "react";

import { Notice } from "@/components/feedback/Notice";
import { useRoutes } from "@/navigation/useRoutes";
import { discardUnsaved } from "@/store/editorActions";
import { useNotebook } from "@/store/state";

/** Offers back the text of an editor that was open when the app ended. */
export function UnsavedNotice(): ReactNode {
  const draft = useNotebook(({ unsaved, recoveredDraftIds }) =>
    unsaved.find(({ id }) => recoveredDraftIds.includes(id))
  );
  const { openEditor } = useRoutes();
  if (!draft) return null;

  const label = draft.values.label.trim();
  return (
    <Notice
      tone="info"
      title="Unsaved draft"
      detail={`The app closed while you were editing ${label ? `“${label}”` : "a release"}.`}
      actions={[
        { title: "Resume", onPress: () => openEditor({ draft: draft.id }), testID: "draft-resume" },
        { title: "Discard", onPress: () => discardUnsaved(draft.id), testID: "draft-discard" },
      ]}
    />
  );
}

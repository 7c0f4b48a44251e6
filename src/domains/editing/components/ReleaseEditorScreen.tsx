import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { draftFor } from "@/core/notebook/drafts";
import type { EditorLink } from "@/core/notebook/editorLink";
import { DeadEndScreen } from "@/navigation/DeadEndScreen";
import { newId } from "@/services/ids";
import { getState } from "@/store/state";

import { EditorForm } from "./EditorForm";

export function ReleaseEditorScreen(): ReactNode {
  const link = useLocalSearchParams<EditorLink>();
  const [draft] = useState(() => draftFor(link.draft ?? newId(), link, getState()));
  if (!draft) return <DeadEndScreen />;
  const focus = link.focus ?? (draft.values.label === "" ? "label" : undefined);
  return <EditorForm draft={draft} focusedNote={focus} />;
}

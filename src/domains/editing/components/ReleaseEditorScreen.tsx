import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { editFor } from "@/core/notebook/editing";
import type { EditorLink } from "@/core/notebook/editorLink";
import { MissingReleaseScreen } from "@/navigation/MissingReleaseScreen";
import { newId } from "@/services/ids";
import { getState } from "@/store/state";

import { EditorForm } from "./EditorForm";

export function ReleaseEditorScreen(): ReactNode {
  const link = useLocalSearchParams<EditorLink>();
  const [draft] = useState(() => editFor(link.draft ?? newId(), link, getState()));
  if (!draft) return <MissingReleaseScreen />;
  const focus = link.focus ?? (draft.values.label === "" ? "label" : undefined);
  return <EditorForm draft={draft} focusedNote={focus} />;
}

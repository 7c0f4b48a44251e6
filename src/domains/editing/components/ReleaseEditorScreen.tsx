import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { DeadEndScreen } from "@/domains/shell/components/DeadEndScreen";
import { newId } from "@/services/ids";
import { getState } from "@/store/state";

import type { EditorLink } from "../types/editorLink";
import { draftFor } from "../utils/drafts";

import { EditorForm } from "./EditorForm";

export function ReleaseEditorScreen(): ReactNode {
  const link = useLocalSearchParams<EditorLink>();
  const [draft] = useState(() => draftFor(link.draft ?? newId(), link, getState()));
  if (!draft) return <DeadEndScreen />;
  const focus = link.focus ?? (draft.values.label === "" ? "label" : undefined);
  return <EditorForm draft={draft} focusedNote={focus} />;
}

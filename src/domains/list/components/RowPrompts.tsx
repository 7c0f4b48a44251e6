import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";

import { QuickChangeSheet } from "@/domains/editing/components/QuickChangeSheet";
import { DeleteDialog } from "@/domains/releases/components/DeleteDialog";
import { closeRowPrompt } from "@/store/reviewActions";
import { findRelease, useNotebook } from "@/store/state";

const closeOnLeaving = (): (() => void) => closeRowPrompt;

/** The sheet or question that a row has opened. Rows are recycled, so they cannot hold it. */
export function RowPrompts(): ReactNode {
  const prompt = useNotebook((state) => state.rowPrompt);
  const release = useNotebook((state) => state.rowPrompt && findRelease(state, state.rowPrompt.id));
  useFocusEffect(closeOnLeaving);

  if (!prompt || !release) return null;
  return prompt.kind === "quickChange" ? (
    <QuickChangeSheet release={release} onClose={closeRowPrompt} />
  ) : (
    <DeleteDialog ids={[release.id]} onDeleted={closeRowPrompt} onDismiss={closeRowPrompt} />
  );
}

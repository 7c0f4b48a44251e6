import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";

import { QuickChangeSheet } from "@/domains/editing";
import { DeleteDialog } from "@/domains/releases";
import { findRelease, useNotebook } from "@/store/state";

import { closeRowPrompt } from "../store/actions";
import { useList } from "../store/state";

const closeOnLeaving = (): (() => void) => closeRowPrompt;

/** The sheet or question that a row has opened. Rows are recycled, so they cannot hold it. */
export function RowPrompts(): ReactNode {
  const prompt = useList((state) => state.prompt);
  const release = useNotebook((state) => prompt && findRelease(state, prompt.id));
  useFocusEffect(closeOnLeaving);

  if (!prompt || !release) return null;
  return prompt.kind === "quickChange" ? (
    <QuickChangeSheet release={release} onClose={closeRowPrompt} />
  ) : (
    <DeleteDialog ids={[release.id]} onDeleted={closeRowPrompt} onDismiss={closeRowPrompt} />
  );
}

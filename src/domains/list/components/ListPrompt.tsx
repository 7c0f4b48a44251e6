import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";

import { findRelease } from "@/core/notebook/notebook";
import { QuickChangeSheet } from "@/domains/editing";
import { DeleteDialog } from "@/domains/releases";
import { useNotebook } from "@/store/state";

import { endSelection } from "../store/selection";
import { closePrompt, useList } from "../store/state";

import { BulkChoiceSheet } from "./selection/BulkChoiceSheet";
import { StartNextSheet } from "./selection/StartNextSheet";

const closeOnLeaving = (): (() => void) => closePrompt;

/** The one sheet or dialog over the list. Rows are recycled, so they cannot hold it. */
export function ListPrompt(): ReactNode {
  const prompt = useList((state) => state.prompt);
  const release = useNotebook((state) =>
    prompt?.kind === "quickChange" ? findRelease(state, prompt.id) : undefined
  );
  useFocusEffect(closeOnLeaving);

  if (!prompt) return null;
  switch (prompt.kind) {
    case "quickChange":
      return (
        release && <QuickChangeSheet release={release} note={prompt.note} onClosed={closePrompt} />
      );
    case "delete":
      return <DeleteDialog ids={prompt.ids} onDeleted={endSelection} onClosed={closePrompt} />;
    case "startNext":
      return <StartNextSheet ids={prompt.ids} />;
    default:
      return <BulkChoiceSheet ids={prompt.ids} field={prompt.kind} />;
  }
}

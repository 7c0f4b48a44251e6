import type { ReactNode } from "react";

import { Question } from "@/components/feedback/Question";
import { fullName } from "@/core/release/names";
import { deleteReleases } from "@/store/releaseActions";
import { findRelease, useNotebook } from "@/store/state";
import { counted } from "@/utils/text";

interface DeleteQuestionProps {
  ids: readonly string[];
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteQuestion({ ids, onDeleted, onDismiss }: DeleteQuestionProps): ReactNode {
  const only = useNotebook((state) => (ids.length === 1 ? findRelease(state, ids[0]) : undefined));
  return (
    <Question
      title={`Delete ${counted(ids.length, "release")}?`}
      detail={`${only ? `${fullName(only)}\n` : ""}You will have five seconds to undo this.`}
      acceptTitle="Delete"
      onAccept={() => {
        deleteReleases(ids);
        onDeleted();
      }}
      onDismiss={onDismiss}
    />
  );
}

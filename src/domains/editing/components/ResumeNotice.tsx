import type { ReactNode } from "react";

import { Notice } from "@/components/feedback/Notice";
import type { OpenedEdit } from "@/core/notebook/editing";
import { describeField } from "@/core/release/names";

/** Says what happened to the release while its unsaved text was waiting. */
export function ResumeNotice({
  edit,
  conflicts,
  isDeleted,
}: OpenedEdit & { isDeleted: boolean }): ReactNode {
  if (isDeleted) {
    return (
      <Notice
        tone="info"
        title="This release has been deleted"
        detail="Save adds this text as a new release."
      />
    );
  }
  if (!conflicts) return null;
  const stored = conflicts.map((field) => `\n${describeField(edit.initial, field)}`).join("");
  return (
    <Notice
      tone="info"
      title="This release changed after your draft began"
      detail={`The form has both sets of changes.${stored && ` Where both changed a value, your draft’s shows. Saving replaces:${stored}`}`}
    />
  );
}

import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/feedback/ConfirmDialog";

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard changes?"
      detail="What you changed here has not been saved."
      acceptTitle="Discard"
      dismissTitle="Keep editing"
      onAccept={onDiscard}
      onDismiss={onKeep}
    />
  );
}

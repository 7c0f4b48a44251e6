import type { ReactNode } from "react";

import { Question } from "@/components/feedback/Question";

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({ onDiscard, onKeep }: DiscardQuestionProps): ReactNode {
  return (
    <Question
      title="Discard changes?"
      detail="What you changed here has not been saved."
      acceptTitle="Discard"
      dismissTitle="Keep editing"
      onAccept={onDiscard}
      onDismiss={onKeep}
    />
  );
}

import type { ReactNode } from "react";

import { ConfirmCard, type ConfirmCardProps } from "./ConfirmCard";
import { Overlay } from "./Overlay";
import { useOverlay } from "./useOverlay";

interface ConfirmDialogProps extends Omit<ConfirmCardProps, "onDismiss"> {
  /** Follows either answer, and comes before `onAccept`. */
  onClosed: () => void;
}

/** A dialog that asks before something is destroyed. */
export function ConfirmDialog({ onAccept, onClosed, ...card }: ConfirmDialogProps): ReactNode {
  const control = useOverlay(onClosed);
  const dismiss = (): void => control.close();
  return (
    <Overlay control={control} label={card.title} place="center" onRequestClose={dismiss}>
      <ConfirmCard {...card} onAccept={() => control.close(onAccept)} onDismiss={dismiss} />
    </Overlay>
  );
}

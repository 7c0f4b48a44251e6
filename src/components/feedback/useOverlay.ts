import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

export interface OverlayControl {
  isOpen: boolean;
  /** Closes the overlay, and runs `action` once it has gone. Only the first call counts. */
  close: (action?: () => void) => void;
  /** The Modal has taken its content away. */
  onGone: () => void;
}

/**
 * The one way out of a sheet or dialog. On iOS, navigating or showing another Modal while one is
 * still closing can leave an invisible one that takes every touch. `onClosed` must unmount the caller.
 */
export function useOverlay(onClosed: () => void): OverlayControl {
  const [isOpen, setIsOpen] = useState(true);
  const closing = useRef<{ action?: () => void }>(undefined);
  useEffect(() => () => closing.current?.action?.(), []);

  return {
    isOpen,
    close: (action) => {
      if (closing.current) return;
      closing.current = { action };
      // Only iOS takes a while. Elsewhere a Modal goes as it unmounts.
      if (Platform.OS === "ios") setIsOpen(false);
      else onClosed();
    },
    onGone: () => closing.current && onClosed(),
  };
}

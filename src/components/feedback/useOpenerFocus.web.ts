import { useEffect, useLayoutEffect, useState } from "react";

/**
 * Gives the focus back to the control that opened the overlay. The Modal would do that too, but it
 * scrolls to the control, even one that a list has since recycled for another row.
 */
export function useOpenerFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement);
  // The Modal then finds nothing to remember.
  useLayoutEffect(() => opener.blur(), [opener]);

  useEffect(() => {
    const { testid } = opener.dataset;
    return () => {
      if (opener.dataset.testid === testid) opener.focus({ preventScroll: true });
    };
  }, [opener]);
}

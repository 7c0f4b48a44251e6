import { useLayoutEffect, useRef, type Ref } from "react";

/** Hides a covered page without losing its layout, and gives it back its focus on return. */
export function useRestoredFocus(isFocused: boolean): Ref<HTMLElement> {
  const pageRef = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const page = pageRef.current;
    if (!page) return;
    if (!isFocused) lastFocused.current = page.querySelector(":focus:not(input)");
    page.style.visibility = isFocused ? "" : "hidden";
    if (isFocused) lastFocused.current?.focus({ preventScroll: true });
  }, [isFocused]);

  return pageRef;
}

import { use, useEffect, type RefObject } from "react";
import { TextInput } from "react-native";

import { IsWindowReady } from "./windowReady";

/**
 * Focuses the input when it appears, and returns its `autoFocus`. In an overlay it waits for the
 * overlay's window, since Android opens no keyboard for a window that lacks the focus.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted: boolean): boolean {
  const isWindowReady = use(IsWindowReady);
  useEffect(() => {
    if (isWanted && isWindowReady) input.current?.focus();
  }, [input, isWanted, isWindowReady]);
  return isWanted && isWindowReady;
}

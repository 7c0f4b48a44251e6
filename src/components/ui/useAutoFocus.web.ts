import { useLayoutEffect, type RefObject } from "react";
import { TextInput } from "react-native";

/** A browser scrolls to the caret only if it was placed before the focus, which `autoFocus` is not. */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted: boolean): boolean {
  useLayoutEffect(() => {
    if (isWanted) input.current?.focus();
  }, [input, isWanted]);
  return false;
}

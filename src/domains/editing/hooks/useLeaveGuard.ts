import { usePreventRemove } from "expo-router/react-navigation";

import { useBrowserBack } from "./useBrowserBack";

/** While there is unsaved text, every way back calls `onBlocked` instead of leaving the screen. */
export function useLeaveGuard(hasUnsavedText: boolean, onBlocked: () => void): void {
  usePreventRemove(hasUnsavedText, onBlocked);
  useBrowserBack(hasUnsavedText, onBlocked);
}

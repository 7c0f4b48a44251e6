import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { RefObject } from "react";

import { useBrowserBack } from "./useBrowserBack";

/**
 * While there is unsaved text, every way back calls `onBlocked` instead of leaving the screen.
 * Setting `isFinished` opens the way at once, without waiting for a render.
 */
export function useLeaveGuard(
  hasUnsavedText: boolean,
  onBlocked: () => void,
  isFinished?: RefObject<boolean>
): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) =>
    isFinished?.current ? navigation.dispatch(data.action) : onBlocked()
  );
  useBrowserBack(hasUnsavedText, onBlocked);
}

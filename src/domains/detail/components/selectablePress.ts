import { Platform } from "react-native";

import { PRESS_DELAY_MS } from "@/utils/taps";

/**
 * Props for a control whose text can be selected. On a phone that takes a long press, which is a
 * tap as well unless it has a handler. A browser would withhold its menu for one.
 */
export const SELECTABLE_PRESS = {
  onLongPress: Platform.OS === "web" ? undefined : (): void => {},
  unstable_pressDelay: PRESS_DELAY_MS,
};

import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `text`. Queued, it outlasts what iOS says as a sheet closes. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

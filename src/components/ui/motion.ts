import { AccessibilityInfo, Platform } from "react-native";

/** Browsers have no native driver, and warn when asked for it. */
export const DRIVER = { useNativeDriver: Platform.OS !== "web" };

let isReduced = false;

/** Follows the system's reduced-motion setting until the returned function is called. */
export function followMotionSetting(): () => void {
  const update = (value: boolean): void => {
    isReduced = value;
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", update);
  return () => subscription.remove();
}

export function prefersReducedMotion(): boolean {
  return isReduced;
}

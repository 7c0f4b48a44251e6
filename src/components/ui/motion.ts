import { AccessibilityInfo } from "react-native";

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

export function prefersStillness(): boolean {
  return isReduced;
}

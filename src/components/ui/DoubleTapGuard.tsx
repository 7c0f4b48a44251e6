import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { DOUBLE_TAP_MS } from "@/utils/taps";

const RECENT_MS = 1000;

let lastPress: { x: number; y: number; time: number } | undefined;

export function recordPress(event: GestureResponderEvent | undefined): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A press from the keyboard has no position.
  lastPress = x || y ? { x, y, time: Date.now() } : undefined;
}

function recentPress(): typeof lastPress {
  return lastPress && Date.now() - lastPress.time < RECENT_MS ? lastPress : undefined;
}

/**
 * Covers the spot that was just tapped, for a moment after it mounts. The second half of a double
 * tap then misses whatever control the new screen or sheet has put under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  const [spot, setSpot] = useState(recentPress);

  useEffect(() => {
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return spot && <View collapsable={false} style={[styles.cover, { left: spot.x, top: spot.y }]} />;
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    zIndex: 1,
  },
});

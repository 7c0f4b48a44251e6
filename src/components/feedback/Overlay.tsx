import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Modal, Platform, Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "@/theme/themed";

import { KeyboardAvoidingView } from "../layout/keyboard";
import { usePressRecorder } from "../ui/doubleTap";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { IsWindowReady } from "../ui/windowReady";

import { useCloseKey } from "./useCloseKey";
import { useOpenerFocus } from "./useOpenerFocus";
import type { OverlayControl } from "./useOverlay";

const RISE = 24;

/** Android gives a dialog's window the focus a moment after it reports the dialog shown. */
const WINDOW_FOCUS_MS = 100;
// A browser's focus trap stops at anything that has a tab index, and a phone at whatever has none.
const UNFOCUSABLE = Platform.OS === "web" ? (null as never) : -1;

interface OverlayProps {
  control: OverlayControl;
  label: string;
  place: "center" | "flex-end";
  /** Back, Escape or a tap on the backdrop. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The app's only Modal. It holds a sheet or a dialog, and never another overlay. */
export function Overlay({
  control,
  label,
  place,
  onRequestClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const [isWindowReady, setIsWindowReady] = useState(Platform.OS !== "android");
  const recordPress = usePressRecorder();
  const onCloseKey = useCloseKey(onRequestClose);
  useOpenerFocus();
  const { top, left, right } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 120 })), [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      visible={control.isOpen}
      onShow={() => setTimeout(() => setIsWindowReady(true), WINDOW_FOCUS_MS)}
      onRequestClose={onCloseKey}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={UNFOCUSABLE}
        onPress={(event) => {
          recordPress(event);
          onRequestClose();
        }}
        testID="backdrop"
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.area}
        onAccessibilityEscape={onRequestClose}
      >
        <Animated.View
          style={[
            styles.area,
            { justifyContent: place, marginTop: top, marginLeft: left, marginRight: right },
            rising,
          ]}
          // An animated view's styles are inlined, and a browser has no inline "box-none".
          pointerEvents="box-none"
        >
          <IsWindowReady value={isWindowReady}>{children}</IsWindowReady>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
      <UnmountReporter onUnmount={control.onGone} />
    </Modal>
  );
}

/** A Modal keeps its children until iOS has dismissed it. */
function UnmountReporter({ onUnmount }: { onUnmount: () => void }): null {
  const report = useEffectEvent(onUnmount);
  useEffect(() => () => report(), []);
  return null;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
    area: { flex: 1, pointerEvents: "box-none" },
  })
);

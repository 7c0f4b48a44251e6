import { useEffect, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "@/theme/themed";

import { KeyboardAvoidingView } from "../layout/keyboard";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";

const RISE = 24;

interface OverlayProps {
  label: string;
  place: "center" | "flex-end";
  onClose: () => void;
  children: ReactNode;
}

/** Holds a sheet or dialog for as long as it is mounted. Back, Escape and the backdrop close it. */
export function Overlay({ label, place, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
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
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        testID="backdrop"
        onPress={onClose}
        // With no tab index at all, the dialog's focus trap passes over it.
        tabIndex={null as never}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.area} onAccessibilityEscape={onClose}>
        <Animated.View
          style={[
            styles.area,
            { justifyContent: place, marginTop: top, marginLeft: left, marginRight: right },
            rising,
          ]}
          // An animated view's styles are inlined, and a browser has no inline "box-none".
          pointerEvents="box-none"
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
    area: { flex: 1, pointerEvents: "box-none" },
  })
);

import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { usePressRecorder } from "./doubleTap";
import { onKeys } from "./keys";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "aria-label"> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. */
export function Touchable({
  label,
  role = "button",
  onPress,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const recordPress = usePressRecorder();
  return (
    <Pressable
      {...rest}
      // Browsers give the space bar to buttons only.
      {...(role === "button" ? null : onKeys({ " ": onPress }))}
      aria-label={label}
      role={role}
      onPress={(event) => {
        recordPress(event);
        onPress();
      }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: "none" },
  pressed: { opacity: 0.7 },
});

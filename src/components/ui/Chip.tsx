import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { themed } from "@/theme/themed";
import { flexRow, radius, spacing, MIN_TOUCH_SIZE } from "@/theme/tokens";

import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  /** Given for a chip that switches on and off. */
  isOn?: boolean;
}

export function Chip({ isOn, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={isOn === undefined ? "button" : "checkbox"}
      aria-checked={isOn}
      style={[styles.chip, isOn && styles.on, style]}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    chip: {
      ...flexRow,
      justifyContent: "center",
      gap: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.sm,
      backgroundColor: palette.card,
      borderColor: palette.divider,
      borderRadius: radius.chip,
      borderWidth: 1,
    },
    on: { backgroundColor: palette.focusFill, borderColor: palette.primary },
  })
);

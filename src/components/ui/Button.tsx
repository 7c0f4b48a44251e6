import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { themed } from "@/theme/themed";
import { flexRow, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Kind = "solid" | "outline" | "plain" | "dangerSolid" | "dangerOutline";

const TEXT_COLORS: Record<Kind, ColorRole> = {
  solid: "onSolid",
  outline: "primary",
  plain: "primary",
  dangerSolid: "onSolid",
  dangerOutline: "dangerText",
};

interface ButtonProps {
  title: string;
  /** What a screen reader says, where the title needs its context. */
  label?: string;
  kind?: Kind;
  icon?: IconName;
  /** Shares a ButtonRow equally with the others, and wraps below them if its title needs to. */
  fills?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}

export function Button({
  title,
  label = title,
  kind = "outline",
  icon,
  fills,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const style = [styles.button, styles[kind], disabled && styles.disabled];
  const content = (
    <>
      {icon && <Icon name={icon} color={TEXT_COLORS[kind]} />}
      <Text variant="strong" color={TEXT_COLORS[kind]} style={styles.title}>
        {title}
      </Text>
    </>
  );
  const props = { ...rest, label, disabled, style, children: content };
  // Bare words have no surface that could give under the finger.
  return kind === "plain" ? (
    <Touchable {...props} />
  ) : (
    <PressableScale {...props} containerStyle={fills && styles.fills} />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      ...flexRow,
      justifyContent: "center",
      gap: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    fills: { flexGrow: 1, flexShrink: 1, minWidth: 128 },
    disabled: { opacity: 0.4 },
    title: { flexShrink: 1, textAlign: "center" },
    solid: { backgroundColor: palette.primary, paddingHorizontal: spacing.lg },
    outline: { borderWidth: 1, borderColor: palette.primary },
    plain: { paddingHorizontal: spacing.sm },
    dangerSolid: { backgroundColor: palette.dangerSolid },
    dangerOutline: { borderWidth: 1, borderColor: palette.dangerText },
  })
);

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { themed } from "@/theme/themed";
import { flexRow, radius, spacing, MIN_TOUCH_SIZE } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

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
  trailingIcon?: IconName;
  /** Shares its row equally with the other buttons, and wraps below them if its title needs to. */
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
  trailingIcon,
  fills,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      {...rest}
      label={label}
      disabled={disabled}
      containerStyle={[fills && styles.fills, disabled && styles.disabled]}
      style={[styles.button, styles[kind]]}
    >
      {icon && <Icon name={icon} color={TEXT_COLORS[kind]} />}
      <Text variant="strong" color={TEXT_COLORS[kind]} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={TEXT_COLORS[kind]} />}
    </PressableScale>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      ...flexRow,
      flexGrow: 1,
      justifyContent: "center",
      gap: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    fills: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
    disabled: { opacity: 0.4 },
    title: { flexShrink: 1, textAlign: "center" },
    solid: { backgroundColor: palette.primary, paddingHorizontal: spacing.lg },
    outline: { borderWidth: 1, borderColor: palette.primary },
    plain: { paddingHorizontal: spacing.sm },
    dangerSolid: { backgroundColor: palette.dangerSolid },
    dangerOutline: { borderWidth: 1, borderColor: palette.dangerText },
  })
);

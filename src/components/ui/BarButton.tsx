import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BarButtonProps {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID: string;
}

/** An icon over its title, for a BottomBar. */
export function BarButton({ icon, title, isDestructive, ...rest }: BarButtonProps): ReactNode {
  const color = isDestructive ? "dangerText" : "primary";
  return (
    <Touchable {...rest} label={title} style={[styles.button, rest.disabled && styles.disabled]}>
      <Icon name={icon} color={color} size="large" />
      <Text variant="tag" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});

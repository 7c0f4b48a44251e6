import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorRole;
}

export function IconButton({ icon, color = "text", style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable {...rest} style={[styles.button, style, rest.disabled && styles.disabled]}>
      <Icon name={icon} color={color} size="large" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});

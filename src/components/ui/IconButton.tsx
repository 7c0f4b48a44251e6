import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  onPress: () => void;
  testID?: string;
}

export function IconButton({ icon, color = "text", ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable {...rest} style={styles.button}>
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
});

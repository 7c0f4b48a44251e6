import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { THUMB } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface GlyphButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  onPress: () => void;
  testID?: string;
}

export function GlyphButton({ icon, color = "text", ...rest }: GlyphButtonProps): ReactNode {
  return (
    <Touchable {...rest} style={styles.button}>
      <Icon name={icon} color={color} size="large" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: THUMB, height: THUMB, alignItems: "center", justifyContent: "center" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/themed";
import { radius } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

/** An icon on a tinted ground. */
export function IconTile({ icon, tone = "info", isLarge }: IconTileProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View style={[styles.ground, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={isLarge ? "huge" : "medium"} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  large: { width: 72, height: 72, borderRadius: radius.pill },
});

import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { useTextColors } from "@/theme/textColors";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  /** Inside a text it can be left out, to take that text's. */
  color?: ColorRole;
  size?: keyof typeof styles;
}

/** One glyph of a font that is loaded at launch: cheaper in a list than Ionicons' own component. */
export function Icon({ name, color, size = "medium" }: IconProps): ReactNode {
  const textColors = useTextColors();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles[size], color && textColors[color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const glyph = { fontFamily: Ionicons.getFontFamily(), userSelect: "none" } as const;

const styles = StyleSheet.create({
  tiny: { ...glyph, fontSize: 12, fontWeight: "400", verticalAlign: "bottom" },
  small: { ...glyph, fontSize: 14 },
  medium: { ...glyph, fontSize: 18 },
  large: { ...glyph, fontSize: 24 },
  huge: { ...glyph, fontSize: 32 },
});

import { createContext, use, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import type { ColorRole } from "@/theme/palette";
import { useTextColors } from "@/theme/textColors";
import { typography } from "@/theme/tokens";

/** How far the system's text size may enlarge the text inside. */
export const MaxTextScale = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
}

export function Text({ variant = "body", color = "text", style, ...rest }: TextProps): ReactNode {
  const textColors = useTextColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxTextScale)}
      {...rest}
      style={[styles[variant], textColors[color], style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography });

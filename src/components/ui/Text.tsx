import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useInk } from "@/theme/ink";
import type { ColorRole } from "@/theme/palette";
import { type } from "@/theme/tokens";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  color?: ColorRole;
}

export function Text({ variant = "body", color = "text", style, ...rest }: TextProps): ReactNode {
  const ink = useInk();
  return <NativeText {...rest} style={[styles[variant], ink[color], style]} />;
}

const styles = StyleSheet.create({ ...type });

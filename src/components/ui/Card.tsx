import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { themed } from "@/theme/themed";
import { cardSurface, spacing } from "@/theme/tokens";

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, style]} />;
}

const useStyles = themed((palette) =>
  StyleSheet.create({ card: { ...cardSurface(palette), gap: spacing.lg, padding: spacing.lg } })
);

import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { themed } from "@/theme/themed";
import { radius, spacing, typography } from "@/theme/tokens";

export function IncompleteTag(): ReactNode {
  const styles = useStyles();
  return <Text style={styles.tag}>checklist incomplete</Text>;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    tag: {
      ...typography.caption,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      color: palette.secondary,
      backgroundColor: palette.inset,
      borderRadius: radius.pill,
    },
  })
);

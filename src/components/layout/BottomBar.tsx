import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { centeredColumn, spacing } from "@/theme/tokens";

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.divider },
    content: { ...centeredColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  })
);

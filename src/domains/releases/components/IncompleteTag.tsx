import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { themed } from "@/theme/themed";
import { radius, typography } from "@/theme/tokens";

export function IncompleteTag(): ReactNode {
  const styles = useStyles();
  return <Text style={styles.tag}>checklist incomplete</Text>;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    tag: {
      ...typography.caption,
      paddingHorizontal: 6,
      paddingVertical: 1,
      color: palette.secondary,
      backgroundColor: palette.inset,
      borderRadius: radius.tag,
    },
  })
);

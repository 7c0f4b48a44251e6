import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { themed } from "@/theme/themed";
import { corner, space, type } from "@/theme/tokens";

export function IncompleteTag(): ReactNode {
  const styles = useStyles();
  return <Text style={styles.tag}>checklist incomplete</Text>;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    tag: {
      ...type.caption,
      paddingHorizontal: space.sm,
      paddingVertical: 3,
      color: palette.secondary,
      backgroundColor: palette.inset,
      borderRadius: corner.pill,
    },
  })
);

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { centeredColumn, MAX_BAR_TEXT_SCALE, spacing } from "@/theme/tokens";

import { MaxTextScale } from "../ui/Text";

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <MaxTextScale value={MAX_BAR_TEXT_SCALE}>{children}</MaxTextScale>
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.divider },
    content: { ...centeredColumn, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  })
);

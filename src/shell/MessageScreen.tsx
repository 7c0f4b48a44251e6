import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { themed } from "@/theme/themed";
import { centeredColumn } from "@/theme/tokens";

/** The frame of a screen that shows in the navigator's place. */
export function MessageScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    screen: { backgroundColor: palette.background },
    content: { ...centeredColumn, flexGrow: 1, justifyContent: "center" },
  })
);

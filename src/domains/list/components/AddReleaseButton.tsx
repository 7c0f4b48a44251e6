import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Springy } from "@/components/ui/Springy";
import { useRoutes } from "@/navigation/useRoutes";
import { useNotebook } from "@/store/state";
import { themed } from "@/theme/themed";
import { corner } from "@/theme/tokens";

export function AddReleaseButton(): ReactNode {
  const styles = useStyles();
  const { openEditor } = useRoutes();
  // It would cover the Delete of a row near the bottom.
  const isRowSwiped = useNotebook((state) => state.swipedId !== null);
  if (isRowSwiped) return null;
  return (
    <Springy label="Add release" onPress={openEditor} testID="add-release" style={styles.button}>
      <Icon name="add" color="onSolid" size="huge" />
    </Springy>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      width: 56,
      height: 56,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: palette.primary,
      borderRadius: corner.pill,
      boxShadow: `0 4px 12px ${palette.deepShadow}`,
    },
  })
);

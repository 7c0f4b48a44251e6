import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { flexRow, centeredColumn, spacing } from "@/theme/tokens";

import { Text } from "../ui/Text";

interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, trailing }: TitleBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" style={styles.centred}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text aria-live="polite" variant="caption" color="secondary" style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.divider },
    content: { ...flexRow, ...centeredColumn, flexWrap: "wrap", paddingHorizontal: spacing.sm },
    // Equal sides centre the title. Where large text leaves no room, the last one takes a new line.
    side: { ...flexRow, minWidth: "32%" },
    trailing: { justifyContent: "flex-end", marginLeft: "auto" },
    titles: { flexGrow: 1, justifyContent: "center", minHeight: 56, maxWidth: "100%" },
    centred: { textAlign: "center" },
    // It may overhang the sides, so that a long count does not wrap the bar.
    subtitle: { marginHorizontal: -spacing.sm, textAlign: "center" },
  })
);

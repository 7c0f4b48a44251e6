import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import {
  centeredColumn,
  flexRow,
  MAX_BAR_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from "@/theme/tokens";

import { MaxTextScale, Text } from "../ui/Text";

import { useBarTextScale, useIsNarrow } from "./useBreakpoint";

/** The longest word in the app's own titles. The bar wraps before it leaves a title less. */
const WORD_WIDTH = 76;

interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For titles that a user wrote. Each then gets one line, and this hears whether one is cut. */
  onCutChange?: (isCut: boolean) => void;
}

export function TitleBar({
  title,
  subtitle,
  leading,
  trailing,
  onCutChange,
}: TitleBarProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const side = [styles.side, !isNarrow && !onCutChange && styles.equalSide];
  const minWidth = WORD_WIDTH * useBarTextScale();
  const numberOfLines = onCutChange && 1;
  return (
    <MaxTextScale value={MAX_BAR_TEXT_SCALE}>
      <View style={styles.bar}>
        <View style={styles.content}>
          <View style={side}>{leading}</View>
          <View style={[styles.titles, !onCutChange && { minWidth }]}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={numberOfLines}
              style={styles.centered}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text
                aria-live="polite"
                variant={onCutChange ? "small" : "caption"}
                color="secondary"
                numberOfLines={numberOfLines}
                style={styles.centered}
              >
                {subtitle}
              </Text>
            )}
            {onCutChange && (
              // The same titles, unseen and free to wrap. If they do, they reach above the others.
              <View
                aria-hidden
                onLayout={({ nativeEvent }) => onCutChange(nativeEvent.layout.y < -1)}
                testID="title-probe"
                style={styles.probe}
              >
                <Text variant="heading">{title}</Text>
                {!!subtitle && <Text variant="small">{subtitle}</Text>}
              </View>
            )}
          </View>
          <View style={[side, styles.trailing]}>{trailing}</View>
        </View>
      </View>
    </MaxTextScale>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.divider },
    content: {
      ...flexRow,
      ...centeredColumn,
      flexWrap: "wrap",
      alignContent: "center",
      minHeight: 56,
      paddingHorizontal: spacing.sm,
    },
    side: { ...flexRow, minWidth: MIN_TOUCH_SIZE },
    // Equal sides centre the title.
    equalSide: { minWidth: 108 },
    trailing: { justifyContent: "flex-end", marginStart: "auto" },
    titles: { flex: 1 },
    centered: { textAlign: "center" },
    probe: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      opacity: 0,
      visibility: "hidden",
      pointerEvents: "none",
    },
  })
);

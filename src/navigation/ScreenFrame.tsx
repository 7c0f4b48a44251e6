import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapGuard } from "@/components/ui/DoubleTapGuard";
import { themed } from "@/theme/themed";
import { centeredColumn, spacing } from "@/theme/tokens";

import { ToastOutlet } from "./ToastOutlet";
import { useRestoredFocus } from "./useRestoredFocus";

interface ScreenFrameProps {
  titleBar: ReactNode;
  bottomBar?: ReactNode;
  /** Floats in the bottom corner, under any toast. */
  floating?: ReactNode;
  /** A sheet that the system has already placed below the status bar. */
  isBelowStatusBar?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, bars and the place for a toast. */
export function ScreenFrame({
  titleBar,
  bottomBar,
  floating,
  isBelowStatusBar,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const page = useRestoredFocus(isFocused);
  const edges = {
    paddingTop: isBelowStatusBar ? 0 : top,
    paddingBottom: bottomBar ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View ref={page} role="main" style={[styles.page, edges]}>
      {titleBar}
      <View style={styles.body}>
        {children}
        <View style={[styles.foot, { bottom: bottomBar ? 0 : bottom }]}>
          {isFocused && <ToastOutlet />}
          {floating && <View style={styles.floating}>{floating}</View>}
        </View>
      </View>
      {bottomBar}
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.card },
    body: { flex: 1, backgroundColor: palette.background },
    foot: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
    floating: {
      ...centeredColumn,
      alignItems: "flex-end",
      paddingBottom: spacing.lg,
      paddingRight: spacing.lg,
      pointerEvents: "box-none",
    },
  })
);

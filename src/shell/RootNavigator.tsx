import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { KeyboardProvider } from "@/components/layout/keyboard";
import { PaletteProvider, themed } from "@/theme/themed";

import { useLaunch } from "./useLaunch";

// The web's stack takes a covered screen out of the layout unless the one above is transparent.
// The list would then measure zero, mount every row and lose its scroll position.
const PUSHED = Platform.OS === "web" ? "transparentModal" : "card";
const MODAL = Platform.OS === "web" ? "transparentModal" : "modal";

export function RootNavigator(): ReactNode {
  const isReady = useLaunch();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteProvider>
          <StatusBar style="auto" />
          {isReady && <Routes />}
        </PaletteProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Routes(): ReactNode {
  const styles = useStyles();
  return (
    <Stack screenOptions={{ headerShown: false, presentation: PUSHED, contentStyle: styles.page }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="export" options={{ presentation: MODAL }} />
    </Stack>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({ page: { backgroundColor: palette.background } })
);

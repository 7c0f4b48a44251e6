import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyView } from "@/components/feedback/EmptyView";
import { Button } from "@/components/ui/Button";
import { setState } from "@/store/state";
import { clearFilters } from "@/store/viewActions";
import { PaletteProvider, themed } from "@/theme/themed";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  const restart = (): void => {
    setState(({ unsaved }) => ({ recoveredDraftIds: unsaved.map(({ id }) => id), toast: null }));
    clearFilters();
    void retry();
  };
  return (
    <PaletteProvider>
      <Apology onRestart={restart} />
    </PaletteProvider>
  );
}

function Apology({ onRestart }: { onRestart: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyView
        icon="alert-circle-outline"
        title="Something went wrong"
        detail="Your releases have not been touched."
      >
        <Button kind="solid" title="Restart" onPress={onRestart} />
      </EmptyView>
    </ScrollView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { backgroundColor: palette.background },
    content: { flexGrow: 1, justifyContent: "center" },
  })
);

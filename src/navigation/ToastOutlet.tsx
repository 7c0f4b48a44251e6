import { useEffect, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { Toast } from "@/components/feedback/Toast";
import { KeyboardStickyView } from "@/components/layout/keyboard";
import { Button } from "@/components/ui/Button";
import { useNotebook } from "@/store/state";
import { runToastAction } from "@/store/toasts";
import { centeredColumn, spacing } from "@/theme/tokens";

const useOutlets = create<{ ids: string[] }>()(() => ({ ids: [] }));

/** A place for the toast. A native modal covers all else, so the outlet mounted last shows it. */
export function ToastOutlet(): ReactNode {
  const id = useId();
  const isTopmost = useOutlets(({ ids }) => ids.at(-1) === id);
  const toast = useNotebook((state) => state.toast);

  useEffect(() => {
    useOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!toast || !isTopmost) return null;
  const { action, ...words } = toast;
  return (
    <KeyboardStickyView style={styles.outlet}>
      <View style={styles.place}>
        <Toast
          {...words}
          action={
            action && (
              <Button
                kind="plain"
                title={action.label}
                onPress={() => runToastAction(toast)}
                testID={`toast-${action.label.toLowerCase()}`}
              />
            )
          }
        />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  outlet: { ...centeredColumn, pointerEvents: "box-none" },
  place: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

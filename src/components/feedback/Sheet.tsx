import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "@/theme/themed";
import { centeredColumn, radius, spacing } from "@/theme/tokens";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

import { Overlay } from "./Overlay";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown just above the sheet: the place for a toast. */
  above?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, subtitle, above, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      {above}
      <View style={styles.sheet}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <View style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="small" color="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    sheet: {
      ...centeredColumn,
      flexShrink: 1,
      backgroundColor: palette.card,
      borderColor: palette.divider,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      borderWidth: 1,
      borderBottomWidth: 0,
    },
    content: { gap: spacing.lg, padding: spacing.lg },
    head: { flexDirection: "row", marginRight: -spacing.sm, marginTop: -spacing.sm },
    titles: { flex: 1, justifyContent: "center", paddingTop: spacing.sm },
  })
);

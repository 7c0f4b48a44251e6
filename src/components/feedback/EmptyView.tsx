import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface EmptyViewProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The way forward. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function EmptyView({ icon, title, detail, children }: EmptyViewProps): ReactNode {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} isLarge />
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="secondary" style={styles.words}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: spacing.lg, padding: spacing.xl, paddingTop: 2 * spacing.xl },
  words: { maxWidth: 400, textAlign: "center" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

interface SettingsRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
  /** The control that changes the setting. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  detail,
  isDestructive,
  children,
}: SettingsRowProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.head}>
        <IconTile icon={icon} tone={isDestructive ? "danger" : "info"} />
        <View style={styles.words}>
          <Text variant="strong" color={isDestructive ? "dangerText" : "text"}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color="secondary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.md, padding: spacing.lg },
  head: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1, justifyContent: "center", marginTop: -2 },
});

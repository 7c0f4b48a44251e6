import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Emblem } from "@/components/ui/Emblem";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { space } from "@/theme/tokens";

interface PreferenceLineProps {
  icon: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
  /** The control that sets the preference. */
  children?: ReactNode;
}

export function PreferenceLine({
  icon,
  title,
  detail,
  isDestructive,
  children,
}: PreferenceLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.head}>
        <Emblem icon={icon} tone={isDestructive ? "danger" : "info"} />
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
  line: { gap: space.md, padding: space.lg },
  head: { flexDirection: "row", gap: space.md },
  words: { flex: 1, justifyContent: "center", marginTop: -2 },
});

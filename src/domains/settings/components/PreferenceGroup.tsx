import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Emblem } from "@/components/ui/Emblem";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { space, THUMB } from "@/theme/tokens";

interface PreferenceGroupProps {
  title: string;
  children: ReactNode;
}

export function PreferenceGroup({ title, children }: PreferenceGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="overline" color="secondary" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

interface PreferenceLineProps {
  icon: IconName;
  title: string;
  detail: string;
  isDestructive?: boolean;
}

export function PreferenceLine({
  icon,
  title,
  detail,
  isDestructive,
}: PreferenceLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Emblem icon={icon} tone={isDestructive ? "danger" : "info"} />
      <View style={styles.words}>
        <Text variant="strong" color={isDestructive ? "dangerText" : "text"}>
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { marginLeft: space.xs },
  card: { gap: space.md },
  line: { flexDirection: "row", gap: space.md, minHeight: THUMB, paddingTop: space.xs },
  words: { flex: 1, marginTop: -space.xs },
});

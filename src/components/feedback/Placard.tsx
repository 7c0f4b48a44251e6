import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { Emblem } from "../ui/Emblem";
import type { IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

interface PlacardProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The way forward. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function Placard({ icon, title, detail, children }: PlacardProps): ReactNode {
  return (
    <View style={styles.placard}>
      <Emblem icon={icon} isLarge />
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
  placard: { alignItems: "center", gap: space.lg, padding: space.xl, paddingTop: 2 * space.xl },
  words: { maxWidth: 400, textAlign: "center" },
});

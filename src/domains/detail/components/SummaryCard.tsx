import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { versionAndPlatform } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { isReadyButIncomplete } from "@/core/release/rules";
import { IncompleteTag, InstantPicker, PriorityTag } from "@/domains/releases";
import { flexRow, spacing } from "@/theme/tokens";

export function SummaryCard({ release }: { release: Release }): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {release.label}
        </Text>
        <View style={styles.facts}>
          <PriorityTag priority={release.priority} />
          <Text variant="small" color="secondary" selectable style={styles.version}>
            {versionAndPlatform(release)}
          </Text>
        </View>
      </View>
      <InstantPicker release={release} field="status" />
      <InstantPicker release={release} field="checklistState" />
      {isReadyButIncomplete(release) && (
        <View style={styles.facts}>
          <IncompleteTag />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  facts: { ...flexRow, flexWrap: "wrap", gap: spacing.sm },
  version: { flexShrink: 1 },
});

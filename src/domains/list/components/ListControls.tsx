import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { STATUSES } from "@/core/release/fields";
import { UnsavedNotice } from "@/domains/editing";
import { DamageNotice } from "@/navigation/DamageNotice";
import { SaveNotice } from "@/navigation/SaveNotice";
import { useNotebook } from "@/store/state";
import { toggleGrouping, toggleSort } from "@/store/viewActions";
import { centeredColumn, radius, spacing } from "@/theme/tokens";

import { NoteMatchesLine } from "./NoteMatchesLine";
import { SearchField } from "./SearchField";
import { StatusFilterChip } from "./StatusFilterChip";

/** What stays above the list. It scrolls only if large text or notices would crowd out the rows. */
export function ListControls(): ReactNode {
  const sortMode = useNotebook((state) => state.settings.sortMode);
  const isGrouped = useNotebook((state) => state.settings.isGrouped);
  const sortName = sortMode === "priority" ? "Priority" : "Updated";
  const groupColor = isGrouped ? "primary" : "text";
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      <DamageNotice />
      <SaveNotice />
      <UnsavedNotice />
      <View style={styles.line}>
        <SearchField />
        <Chip
          label={`Sorted by ${sortName}`}
          onPress={toggleSort}
          testID="sort-toggle"
          style={styles.toggle}
        >
          <Icon name="swap-vertical" color="text" size="small" />
          <Text variant="label">{sortName}</Text>
        </Chip>
        <Chip
          label="Group by status"
          isOn={isGrouped}
          onPress={toggleGrouping}
          testID="group-toggle"
          style={styles.toggle}
        >
          <Icon name="layers-outline" color={groupColor} size="small" />
          <Text variant="label" color={groupColor}>
            Group
          </Text>
        </Chip>
      </View>
      <View role="group" aria-label="Filter by status" style={styles.line}>
        {STATUSES.map((status) => (
          <StatusFilterChip key={status} status={status} />
        ))}
      </View>
      <NoteMatchesLine />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: "65%" },
  content: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  line: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  toggle: { paddingHorizontal: spacing.sm, borderRadius: radius.card },
});

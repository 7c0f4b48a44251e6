import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/components/layout/useBreakpoint";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { CHECKLIST_STATES, PRIORITIES, STATUSES, type Choices } from "@/core/release/fields";
import { FIELD_NAMES, VALUE_NAMES } from "@/core/release/names";
import { flexRow, spacing } from "@/theme/tokens";

import { STATUS_LOOKS } from "./looks";

export const CHOICE_SEGMENTS: { [F in keyof Choices]: Segment<Choices[F]>[] } = {
  status: STATUSES.map((value) => ({ value, name: VALUE_NAMES[value], ...STATUS_LOOKS[value] })),
  checklistState: CHECKLIST_STATES.map((value) => ({ value, name: VALUE_NAMES[value] })),
  priority: PRIORITIES.map((value) => ({ value, name: VALUE_NAMES[value] })),
};

interface ChoicePickerProps<F extends keyof Choices> {
  field: F;
  value?: Choices[F];
  onPick: (value: Choices[F]) => void;
}

export function ChoicePicker<F extends keyof Choices>({
  field,
  value,
  onPick,
}: ChoicePickerProps<F>): ReactNode {
  const isNarrow = useIsNarrow();
  // The statuses speak for themselves, and need the whole width.
  const isLabelled = field !== "status";
  const isInline = isLabelled && !isNarrow;
  const control = (
    <SegmentedControl
      label={FIELD_NAMES[field]}
      segments={CHOICE_SEGMENTS[field]}
      value={value}
      onPick={onPick}
      testIDPrefix={`pick-${field}`}
      style={isInline && styles.beside}
    />
  );
  if (!isLabelled) return control;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <Text variant="label" style={styles.label}>
        {FIELD_NAMES[field]}
      </Text>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { ...flexRow, gap: spacing.xs },
  stacked: { gap: spacing.xs },
  label: { minWidth: 66 },
  beside: { flex: 1 },
});

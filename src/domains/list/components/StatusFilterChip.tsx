import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useBreakpoint } from "@/components/layout/useBreakpoint";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Status } from "@/core/release/fields";
import { VALUE_NAMES } from "@/core/release/names";
import { STATUS_LOOKS } from "@/domains/releases";
import { selectByStatus } from "@/store/selectors";
import { useNotebook } from "@/store/state";
import { toggleStatusFilter } from "@/store/viewActions";
import { spacing } from "@/theme/tokens";

export function StatusFilterChip({ status }: { status: Status }): ReactNode {
  const count = useNotebook((state) => selectByStatus(state)[status].length);
  const isOn = useNotebook((state) => state.filter.statuses.has(status));
  const room = useBreakpoint();
  const { icon, tone } = STATUS_LOOKS[status];
  const color = isOn ? "primary" : "text";
  return (
    <Chip
      label={`${VALUE_NAMES[status]} ${count}`}
      isOn={isOn}
      onPress={() => toggleStatusFilter(status)}
      testID={`status-chip-${status}`}
      style={[styles.chip, room !== "wide" && styles.third]}
    >
      {room !== "narrow" && (
        <Icon name={isOn ? "checkmark" : icon} color={isOn ? "primary" : tone} size="small" />
      )}
      <Text variant="small" color={color}>
        {VALUE_NAMES[status]}
      </Text>
      <Text variant="label" color={color}>
        {count}
      </Text>
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  // At most three to a line, so that the chips keep their places as the counts change.
  third: { minWidth: "24.5%" },
});

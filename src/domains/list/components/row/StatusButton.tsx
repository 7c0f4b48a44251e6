import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { STATUSES, type Status } from "@/core/release/fields";
import { fullName, VALUE_NAMES } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { STATUS_LOOKS } from "@/domains/releases";
import { stylesFor, themed } from "@/theme/themed";
import { MIN_TOUCH_SIZE, radius, spacing, typography } from "@/theme/tokens";
import { PRESS_DELAY_MS } from "@/utils/taps";

interface StatusButtonProps {
  release: Release;
  isSelecting: boolean;
  /** Without it, the badge is only for the eye. */
  onPress: (() => void) | undefined;
}

/** A row's status badge, which opens the quick sheet. */
export function StatusButton({ release, isSelecting, onPress }: StatusButtonProps): ReactNode {
  const { id, status } = release;
  const pill = <StatusPill status={status} />;
  if (!onPress) return <View style={styles.button}>{pill}</View>;
  return (
    <Touchable
      label={`${VALUE_NAMES[status]}. Quick change for ${fullName(release)}`}
      // While selecting it is just part of the row. Taking it out would redraw every badge.
      aria-hidden={isSelecting}
      tabIndex={isSelecting ? -1 : 0}
      onPress={onPress}
      unstable_pressDelay={PRESS_DELAY_MS}
      testID={`row-status-${id}`}
      style={styles.button}
    >
      {pill}
    </Touchable>
  );
}

function StatusPill({ status }: { status: Status }): ReactNode {
  const pills = usePills();
  return (
    <Text style={pills[status]}>
      {`${VALUE_NAMES[status]} `}
      <Icon name="chevron-down" size="tiny" />
    </Text>
  );
}

const usePills = themed((palette) =>
  StyleSheet.create(
    stylesFor(STATUSES, (status) => ({
      ...typography.tag,
      fontWeight: "600" as const,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      color: palette[STATUS_LOOKS[status].tone],
      backgroundColor: palette[`${STATUS_LOOKS[status].tone}Fill`],
      borderRadius: radius.pill,
    }))
  )
);

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    flexShrink: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    zIndex: 1,
  },
});

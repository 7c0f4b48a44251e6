import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { STATUSES, type Status } from "@/core/release/fields";
import { VALUE_NAMES } from "@/core/release/names";
import { stylesFor, themed } from "@/theme/themed";
import { flexRow, radius, spacing, typography } from "@/theme/tokens";

import { STATUS_LOOKS } from "./looks";

interface StatusPillProps {
  status: Status;
  /** Shows that a tap opens something. */
  opens: boolean;
}

export function StatusPill({ status, opens }: StatusPillProps): ReactNode {
  const { pills, names } = useStyles();
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <View style={pills[status]}>
      <Icon name={icon} color={tone} size="small" />
      <Text style={names[status]}>{VALUE_NAMES[status]}</Text>
      {opens && <Icon name="chevron-down" color={tone} size="small" />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  pills: StyleSheet.create(
    stylesFor(STATUSES, (status) => ({
      ...flexRow,
      gap: spacing.xs,
      maxWidth: "100%",
      paddingHorizontal: spacing.sm,
      paddingVertical: 5,
      backgroundColor: palette[`${STATUS_LOOKS[status].tone}Fill`],
      borderRadius: radius.pill,
    }))
  ),
  names: StyleSheet.create(
    stylesFor(STATUSES, (status) => ({
      ...typography.overline,
      flexShrink: 1,
      letterSpacing: 0,
      color: palette[STATUS_LOOKS[status].tone],
    }))
  ),
}));

import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { VALUE_NAMES, versionAndPlatform } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { isReadyButIncomplete } from "@/core/release/rules";
import { shortTime } from "@/core/release/times";
import { previewOf } from "@/core/view/preview";
import { CHECKLIST_ICONS, IncompleteTag, PriorityTag, StatusPill } from "@/domains/releases";
import { themed } from "@/theme/themed";
import { cardSurface, flexRow, MIN_TOUCH_SIZE, radius, spacing, typography } from "@/theme/tokens";

import { openRowPrompt } from "../../store/actions";

import { highlighted } from "./highlighted";
import { rowAccess } from "./rowAccess";

interface RowCardProps {
  release: Release;
  today: number;
  needle: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  /** Keeps its place while its stand-in slides. */
  isHidden?: boolean;
  /** Only for the eye: it has no controls. */
  isStandIn?: boolean;
}

export function RowCard({
  release,
  today,
  needle,
  isSelected,
  onPress,
  isHidden,
  isStandIn,
}: RowCardProps): ReactNode {
  const styles = useStyles();
  const { id, label, status, priority, checklistState } = release;
  const isSelecting = isSelected !== undefined;
  const version = versionAndPlatform(release);
  const preview = previewOf(release, needle);
  const pill = <StatusPill status={status} opens={!isSelecting} />;

  return (
    <View style={[styles.card, isSelected && styles.selected, isHidden && styles.hidden]}>
      <View style={styles.line}>
        {isSelecting && (
          <Icon name={isSelected ? "checkbox" : "square-outline"} color="primary" size="large" />
        )}
        <View
          {...(isStandIn ? null : rowAccess(release, isSelected, onPress))}
          style={styles.title}
        >
          <Text style={styles.label}>{highlighted(label, needle, styles.match)}</Text>
        </View>
        {isStandIn ? (
          pill
        ) : (
          <Touchable
            label={`${VALUE_NAMES[status]}. Quick change for ${label}`}
            // While selecting it is just part of the row. Taking it out would redraw every badge.
            aria-hidden={isSelecting}
            tabIndex={isSelecting ? -1 : 0}
            onPress={isSelecting ? onPress : () => isHidden || openRowPrompt("quickChange", id)}
            testID={`row-status-${id}`}
            style={styles.badge}
          >
            {pill}
          </Touchable>
        )}
      </View>
      {version !== "" && (
        <Text style={styles.version}>{highlighted(version, needle, styles.match)}</Text>
      )}
      {preview !== "" && (
        <Text numberOfLines={2} style={styles.preview}>
          {highlighted(preview, needle, styles.match)}
        </Text>
      )}
      <View style={styles.foot}>
        <PriorityTag priority={priority} />
        <Icon name={CHECKLIST_ICONS[checklistState]} color="secondary" size="small" />
        {isReadyButIncomplete(release) ? (
          <IncompleteTag />
        ) : (
          <Text style={styles.checklist}>{VALUE_NAMES[checklistState]}</Text>
        )}
        <Text style={styles.time}>{shortTime(release.updatedAt, today)}</Text>
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: { ...cardSurface(palette), paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    selected: { backgroundColor: palette.focusFill, borderColor: palette.primary },
    hidden: { opacity: 0 },
    line: { ...flexRow, flexWrap: "wrap", gap: spacing.sm },
    // Under large text the badge takes a line of its own.
    title: { flexGrow: 1, flexBasis: "36%", paddingVertical: 2 },
    label: { ...typography.strong, color: palette.text, textAlign: "left" },
    // A thumb's height, without making the line any taller than the pill.
    badge: {
      justifyContent: "center",
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: "100%",
      marginVertical: -9,
      zIndex: 1,
    },
    version: { ...typography.small, color: palette.secondary },
    preview: {
      ...typography.small,
      marginTop: spacing.sm,
      color: palette.secondary,
      backgroundColor: palette.inset,
      // A border, because browsers show a third line through padding.
      borderColor: palette.inset,
      borderRadius: radius.control,
      borderWidth: 6,
      paddingHorizontal: spacing.xs,
    },
    foot: { ...flexRow, flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
    checklist: { ...typography.caption, marginLeft: -spacing.xs, color: palette.secondary },
    time: { ...typography.caption, marginLeft: "auto", color: palette.secondary },
    match: { color: palette.text, backgroundColor: palette.highlight },
  })
);

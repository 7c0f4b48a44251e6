import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Status } from "@/core/release/fields";
import { VALUE_NAMES } from "@/core/release/names";
import type { Section } from "@/core/view/filter";
import { STATUS_LOOKS } from "@/domains/releases";
import { selectNeedle } from "@/store/selectors";
import { useNotebook } from "@/store/state";
import { toggleFold } from "@/store/viewActions";
import { themed } from "@/theme/themed";
import { centeredColumn, flexRow, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { counted } from "@/utils/text";

interface GroupHeaderProps {
  section: Section;
  onFold?: (status: Status) => void;
}

export function GroupHeader({ section, onFold = toggleFold }: GroupHeaderProps): ReactNode {
  const styles = useStyles();
  const canFold = useNotebook((state) => selectNeedle(state) === "");
  const { status, count, isFolded } = section;
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <View style={styles.ground}>
      <Touchable
        label={`${VALUE_NAMES[status]}, ${counted(count, "release")}`}
        aria-expanded={!isFolded}
        disabled={!canFold}
        onPress={() => onFold(status)}
        testID={`group-header-${status}`}
        style={styles.heading}
      >
        {canFold && <Icon name={isFolded ? "chevron-forward" : "chevron-down"} color="secondary" />}
        <Icon name={icon} color={tone} />
        <Text variant="label" color={tone} style={styles.name}>
          {VALUE_NAMES[status]}
        </Text>
        <Text variant="label" color="secondary" style={styles.count}>
          {count}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    ground: {
      ...centeredColumn,
      paddingHorizontal: spacing.lg,
      backgroundColor: palette.background,
    },
    heading: { ...flexRow, gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
    name: { flex: 1, letterSpacing: 0.4, textTransform: "uppercase" },
    count: {
      paddingHorizontal: spacing.md,
      paddingVertical: 2,
      backgroundColor: palette.inset,
      borderRadius: radius.pill,
    },
  })
);

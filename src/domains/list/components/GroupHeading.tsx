import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Status } from "@/core/release/fields";
import { VALUE_NAMES } from "@/core/release/names";
import type { Section } from "@/core/view/filter";
import { STATUS_LOOKS } from "@/domains/releases/components/looks";
import { toggleFold } from "@/store/reviewActions";
import { selectNeedle } from "@/store/selectors";
import { useNotebook } from "@/store/state";
import { themed } from "@/theme/themed";
import { across, column, corner, space, THUMB } from "@/theme/tokens";
import { counted } from "@/utils/text";

interface GroupHeadingProps {
  section: Section;
  onFold?: (status: Status) => void;
}

export function GroupHeading({ section, onFold = toggleFold }: GroupHeadingProps): ReactNode {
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
    ground: { ...column, paddingHorizontal: space.lg, backgroundColor: palette.page },
    heading: { ...across, gap: space.sm, minHeight: THUMB },
    name: { flex: 1, letterSpacing: 0.4, textTransform: "uppercase" },
    count: {
      paddingHorizontal: space.md,
      paddingVertical: 2,
      backgroundColor: palette.inset,
      borderRadius: corner.pill,
    },
  })
);

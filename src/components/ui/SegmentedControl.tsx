import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/palette";
import { themed, usePalette } from "@/theme/themed";
import { flexRow, radius, spacing, MIN_TOUCH_SIZE } from "@/theme/tokens";

import { useBreakpoint } from "../layout/useBreakpoint";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  name: string;
  icon?: IconName;
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onPick: (value: Value) => void;
  /** Each segment's test ID is this, a hyphen and its value. */
  testIDPrefix: string;
}

/** Picks one of a few values with one tap. The segments wrap where they do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onPick,
  testIDPrefix,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const room = useBreakpoint();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ value: own, name, icon, tone }) => {
        const isPicked = own === value;
        const color = isPicked ? (tone ?? "primary") : "secondary";
        const backgroundColor = tone ? palette[`${tone}Fill`] : palette.card;
        return (
          <Touchable
            key={own}
            role="radio"
            label={name}
            aria-checked={isPicked}
            onPress={() => onPick(own)}
            testID={`${testIDPrefix}-${own}`}
            style={[
              styles.segment,
              segments.length > 4 && room !== "wide" && styles.third,
              isPicked && { backgroundColor, borderColor: palette[color] },
            ]}
          >
            {icon && room !== "narrow" && <Icon name={icon} color={color} size="small" />}
            <Text variant="small" color={color} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: 2,
      backgroundColor: palette.inset,
      borderRadius: radius.control + 2,
    },
    segment: {
      ...flexRow,
      flexGrow: 1,
      justifyContent: "center",
      gap: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: "100%",
      paddingHorizontal: spacing.xs,
      borderColor: "transparent",
      borderRadius: radius.control,
      borderWidth: 1.5,
    },
    // Five segments break as three and two, never four and one.
    third: { minWidth: "26%" },
    // One weight for both states, so that a pick moves nothing.
    name: { flexShrink: 1, fontWeight: "500" },
  })
);

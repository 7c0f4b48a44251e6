import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/themed";
import { radius, spacing, MIN_TOUCH_SIZE } from "@/theme/tokens";

import { ButtonRow } from "../layout/ButtonRow";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

import { Announcement } from "./Announcement";

interface NoticeProps {
  tone: Tone;
  title: string;
  detail: string;
  actions?: readonly { title: string; onPress: () => void; testID?: string }[];
}

/** A message that stays until its cause is gone. */
export function Notice({ tone, title, detail, actions }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <Announcement
      text={`${title}. ${detail}`}
      testID="notice"
      style={[
        styles.notice,
        actions && styles.withActions,
        { backgroundColor: palette[`${tone}Fill`] },
      ]}
    >
      <Icon name={tone === "info" ? "information-circle" : "warning"} color={tone} />
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="small">{detail}</Text>
        {actions && (
          <ButtonRow>
            {actions.map(({ title: name, ...press }) => (
              <Touchable key={name} {...press} label={name} style={styles.action}>
                <Text variant="label" color={tone} style={styles.actionName}>
                  {name}
                </Text>
              </Touchable>
            ))}
          </ButtonRow>
        )}
      </View>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  withActions: { paddingBottom: 0 },
  words: { flex: 1 },
  action: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.lg,
  },
  actionName: { textDecorationLine: "underline" },
});

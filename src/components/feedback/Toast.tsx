import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { flexRow, radius, spacing } from "@/theme/tokens";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

import { Announcement } from "./Announcement";

interface ToastProps {
  tone: "success" | "danger";
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function Toast({ tone, title, detail, action }: ToastProps): ReactNode {
  const styles = useStyles();
  return (
    <Announcement
      text={detail ? `${title}. ${detail}` : title}
      testID="toast"
      style={[styles.toast, styles[tone]]}
    >
      <Icon name={tone === "success" ? "checkmark-circle" : "alert-circle"} color={tone} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </Announcement>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    toast: {
      ...flexRow,
      gap: spacing.sm,
      minHeight: 52,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      backgroundColor: palette.raised,
      borderColor: palette.divider,
      borderWidth: 1,
      borderLeftWidth: 4,
      borderRadius: radius.control,
      boxShadow: `0 2px 16px ${palette.deepShadow}`,
    },
    success: { borderLeftColor: palette.success },
    danger: { borderLeftColor: palette.danger },
    words: { flex: 1, paddingVertical: spacing.sm },
  })
);

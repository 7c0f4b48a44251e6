import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { themed } from "@/theme/themed";
import { spacing } from "@/theme/tokens";

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

/** A heading over a card, with a rule between its lines. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="overline" color="secondary" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(children, (line, index) => (
          <View style={index > 0 && styles.ruled}>{line}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    title: { marginLeft: spacing.xs },
    card: { gap: 0, padding: 0 },
    ruled: { borderTopWidth: 1, borderColor: palette.divider },
  })
);

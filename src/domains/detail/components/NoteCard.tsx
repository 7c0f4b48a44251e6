import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { LongNote } from "@/core/release/fields";
import { FIELD_NAMES, SHORT_NOTE_NAMES } from "@/core/release/names";
import { flexRow, spacing, MIN_TOUCH_SIZE } from "@/theme/tokens";

const EMPTY = "Nothing noted yet";

interface NoteCardProps {
  note: LongNote;
  text: string;
  onEdit: () => void;
  onAddLine: () => void;
}

export function NoteCard({ note, text, onEdit, onAddLine }: NoteCardProps): ReactNode {
  const name = FIELD_NAMES[note].toLowerCase();
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text role="heading" aria-level={3} variant="overline" color="secondary">
          {SHORT_NOTE_NAMES[note]}
        </Text>
        <Touchable
          label={`Add line to ${name}`}
          onPress={onAddLine}
          testID={`add-line-${note}`}
          style={styles.add}
        >
          <Icon name="add" color="primary" />
          <Text variant="label" color="primary">
            Add line
          </Text>
        </Touchable>
      </View>
      <Touchable
        label={`${text || EMPTY}. Edit ${name}`}
        onPress={onEdit}
        testID={`note-${note}`}
        style={styles.text}
      >
        <Text color={text ? "text" : "secondary"}>{text || EMPTY}</Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  head: { ...flexRow, flexWrap: "wrap", justifyContent: "space-between", paddingLeft: spacing.lg },
  add: { ...flexRow, gap: spacing.xs, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

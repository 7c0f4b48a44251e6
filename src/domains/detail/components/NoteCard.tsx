import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { usePressRecorder } from "@/components/ui/doubleTap";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { readLines, withoutSpareBlanks } from "@/core/notes/lines";
import { countSteps } from "@/core/notes/steps";
import type { LongNote } from "@/core/release/fields";
import { FIELD_NAMES, SHORT_NOTE_NAMES } from "@/core/release/names";
import { flexRow, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

import { NoteLines } from "./NoteLines";
import { SELECTABLE_PRESS } from "./selectablePress";

interface NoteCardProps {
  releaseId: string;
  note: LongNote;
  text: string;
  today: number;
  onEdit: (note: LongNote) => void;
  onAdd: (note: LongNote) => void;
}

export const NoteCard = memo(function NoteCard({
  releaseId,
  note,
  text,
  today,
  onEdit,
  onAdd,
}: NoteCardProps): ReactNode {
  const recordPress = usePressRecorder();
  const name = FIELD_NAMES[note].toLowerCase();
  const lines = withoutSpareBlanks(readLines(text));
  const { ticked, total } = countSteps(lines);
  const progress = total > 0 ? `${ticked} of ${total} ticked` : "";
  const remark = lines.length === 0 ? "Nothing noted yet" : progress;

  // A control may not hold another, so assistive technology edits through the heading instead.
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Touchable
          label={`${SHORT_NOTE_NAMES[note]}${remark && `, ${remark}`}. Edit ${name}`}
          onPress={() => onEdit(note)}
          testID={lines.length === 0 ? `note-${note}` : undefined}
          style={styles.heading}
        >
          <Text variant="caption" color="secondary">
            <Text variant="overline" color="secondary">
              {SHORT_NOTE_NAMES[note]}
            </Text>
            {`  ${remark}`}
          </Text>
        </Touchable>
        <Button
          kind="plain"
          icon="add"
          title="Add"
          label={`Add to ${name}`}
          onPress={() => onAdd(note)}
          testID={`add-line-${note}`}
        />
      </View>
      {lines.length > 0 && (
        <Pressable
          {...SELECTABLE_PRESS}
          accessible={false}
          tabIndex={-1}
          onPress={(event) => {
            recordPress(event);
            onEdit(note);
          }}
          testID={`note-${note}`}
          style={styles.lines}
        >
          <NoteLines releaseId={releaseId} note={note} lines={lines} today={today} />
        </Pressable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  head: { ...flexRow, paddingRight: spacing.xs },
  heading: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
  },
  lines: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/feedback/Sheet";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Labelled } from "@/components/ui/Labelled";
import { Text } from "@/components/ui/Text";
import { LONG_NOTES, type LongNote } from "@/core/release/fields";
import { FIELD_NAMES, SHORT_NOTE_NAMES, versionAndPlatform } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { InstantPicker } from "@/domains/releases";
import { ToastOutlet } from "@/navigation/ToastOutlet";
import { radius, spacing } from "@/theme/tokens";

import { useLineComposer } from "../hooks/useLineComposer";

import { LineForm } from "./LineForm";

interface QuickChangeSheetProps {
  release: Release;
  /** Opens straight on a new line for this note. */
  note?: LongNote;
  onClose: () => void;
}

/** One-tap changes to a release, and a dated line for one of its long notes. */
export function QuickChangeSheet({ release, note, onClose }: QuickChangeSheetProps): ReactNode {
  const [field, setField] = useState(note);
  const composer = useLineComposer(release, onClose);
  return (
    <Sheet
      title={release.label}
      subtitle={versionAndPlatform(release)}
      above={!field && <ToastOutlet />}
      onClose={composer.requestClose}
    >
      {field ? (
        <LineForm composer={composer} field={field} />
      ) : (
        <>
          <InstantPicker release={release} field="status" onPicked={onClose} />
          <InstantPicker release={release} field="checklistState" />
          <InstantPicker release={release} field="priority" />
          <Labelled label="Add line">
            <View style={styles.notes}>
              {LONG_NOTES.map((name) => (
                <Chip
                  key={name}
                  label={`Add line to ${FIELD_NAMES[name].toLowerCase()}`}
                  onPress={() => setField(name)}
                  testID={`add-line-${name}`}
                  style={styles.note}
                >
                  <Icon name="add" color="primary" />
                  <Text variant="label" color="primary">
                    {SHORT_NOTE_NAMES[name]}
                  </Text>
                </Chip>
              ))}
            </View>
          </Labelled>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  note: { flexGrow: 1, borderRadius: radius.control },
});

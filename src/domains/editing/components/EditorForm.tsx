import type { ReactNode } from "react";
import { Controller, useFormState, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/feedback/Notice";
import { ScrollingColumn } from "@/components/layout/ScrollingColumn";
import { TitleBar } from "@/components/layout/TitleBar";
import { Button } from "@/components/ui/Button";
import type { UnsavedEdit } from "@/core/notebook/unsaved";
import { LONG_NOTES, type Note } from "@/core/release/fields";
import type { ReleaseFields } from "@/core/release/release";
import { ChoicePicker } from "@/domains/releases";
import { ScreenFrame } from "@/navigation/ScreenFrame";
import { findRelease, useNotebook } from "@/store/state";
import { spacing } from "@/theme/tokens";

import { useEditor } from "../hooks/useEditor";

import { DiscardDialog } from "./DiscardDialog";
import { NoteField } from "./NoteField";

const CHOICES = ["priority", "checklistState", "status"] as const;

interface EditorFormProps {
  draft: UnsavedEdit;
  focusedNote: Note | undefined;
}

export function EditorForm({ draft, focusedNote }: EditorFormProps): ReactNode {
  const { control, focus, isAsking, save, cancel, discard, keepEditing } = useEditor(draft);
  const isEditing = useNotebook(
    (state) => !!draft.releaseId && !!findRelease(state, draft.releaseId)
  );

  const field = (name: Note, next?: Note): ReactNode => (
    <NoteField
      key={name}
      control={control}
      name={name}
      autoFocus={name === focusedNote}
      onNext={next && (() => focus(next))}
    />
  );

  return (
    <ScreenFrame
      titleBar={
        <TitleBar
          title={isEditing ? "Edit release" : "New release"}
          leading={<Button kind="plain" title="Cancel" onPress={cancel} testID="cancel" />}
          trailing={<SaveControl control={control} onSave={save} />}
        />
      }
    >
      <ScrollingColumn>
        {draft.releaseId !== null && !isEditing && (
          <Notice
            tone="info"
            title="This release has been deleted"
            detail="Save adds this text as a new release."
          />
        )}
        {field("label", "versionNote")}
        <View style={styles.pair}>
          <View style={styles.half}>{field("versionNote", "platformNote")}</View>
          <View style={styles.half}>{field("platformNote", "riskNote")}</View>
        </View>
        {CHOICES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <ChoicePicker field={name} value={value} onPick={onChange} />
            )}
          />
        ))}
        {LONG_NOTES.map((name) => field(name))}
      </ScrollingColumn>
      {isAsking && <DiscardDialog onDiscard={discard} onKeep={keepEditing} />}
    </ScreenFrame>
  );
}

interface SaveControlProps {
  control: Control<ReleaseFields>;
  onSave: () => void;
}

function SaveControl({ control, onSave }: SaveControlProps): ReactNode {
  const { isValid } = useFormState({ control });
  return (
    <View style={styles.save}>
      <Button kind="solid" title="Save" disabled={!isValid} onPress={onSave} testID="save" />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.md },
  half: { flex: 1 },
  save: { marginRight: spacing.sm },
});

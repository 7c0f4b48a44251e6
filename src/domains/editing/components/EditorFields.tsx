import { useRef, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useBreakpoint } from "@/components/layout/useBreakpoint";
import type { Focusable } from "@/components/ui/TextField";
import type { Choices } from "@/core/release/fields";
import type { ReleaseFields } from "@/core/release/release";
import { ChoicePicker } from "@/domains/releases";
import { spacing } from "@/theme/tokens";

import { NoteField, type FormProps } from "./NoteField";

/** The nine fields. Enter moves on by these refs, since the form's own way is a keystroke late. */
export function EditorFields(form: FormProps): ReactNode {
  const versionRef = useRef<Focusable>(null);
  const platformRef = useRef<Focusable>(null);
  const riskRef = useRef<Focusable>(null);
  const isCramped = useBreakpoint() === "cramped";
  return (
    <>
      <NoteField {...form} name="label" nextRef={versionRef} />
      <View style={[styles.pair, !isCramped && styles.sideBySide]}>
        <View style={!isCramped && styles.half}>
          <NoteField {...form} name="versionNote" ref={versionRef} nextRef={platformRef} />
        </View>
        <View style={!isCramped && styles.half}>
          <NoteField {...form} name="platformNote" ref={platformRef} nextRef={riskRef} />
        </View>
      </View>
      <View style={styles.pickers}>
        <ChoiceField control={form.control} name="status" />
        <ChoiceField control={form.control} name="checklistState" />
        <ChoiceField control={form.control} name="priority" />
      </View>
      <NoteField {...form} name="riskNote" ref={riskRef} />
      <NoteField {...form} name="shipNote" />
      <NoteField {...form} name="followUpNote" />
    </>
  );
}

interface ChoiceFieldProps {
  control: Control<ReleaseFields>;
  name: keyof Choices;
}

function ChoiceField({ control, name }: ChoiceFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoicePicker field={name} value={value} onPick={onChange} />;
}

const styles = StyleSheet.create({
  pair: { columnGap: spacing.md, rowGap: spacing.lg },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  pickers: { gap: spacing.sm },
});

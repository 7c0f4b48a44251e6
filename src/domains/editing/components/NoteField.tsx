import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { TextField } from "@/components/ui/TextField";
import { LONG_NOTES, NOTE_LIMITS, type Note } from "@/core/release/fields";
import { fitEdit } from "@/core/release/fitEdit";
import { FIELD_NAMES } from "@/core/release/names";
import type { ReleaseFields } from "@/core/release/release";
import { counted } from "@/utils/text";

interface NoteFieldProps {
  control: Control<ReleaseFields>;
  name: Note;
  autoFocus: boolean;
  /** Moves on from a single-line field. */
  onNext?: () => void;
}

export function NoteField({ control, name, autoFocus, onNext }: NoteFieldProps): ReactNode {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ control, name });
  const [remark, setRemark] = useState<string>();
  // Notes grow at the end, but browsers and Android put a new caret at the start.
  const [caret, setCaret] = useState(autoFocus ? { start: value.length } : undefined);
  const limit = NOTE_LIMITS[name];
  const isLong = LONG_NOTES.some((note) => note === name);

  // `maxLength` would cut a paste without a word, and could cut it inside an emoji.
  const change = (typed: string): void => {
    const fitted = fitEdit(value, typed, limit);
    setCaret(undefined);
    setRemark(limitRemark(typed.length, fitted.length, limit));
    onChange(fitted);
  };

  return (
    <TextField
      ref={ref}
      label={FIELD_NAMES[name]}
      value={value}
      onChangeText={change}
      onBlur={onBlur}
      autoFocus={autoFocus}
      selection={caret}
      onSelectionChange={() => setCaret(undefined)}
      multiline={isLong}
      scrollEnabled={false}
      autoCapitalize={name === "label" || isLong ? "sentences" : "none"}
      autoCorrect={isLong}
      enterKeyHint={onNext && "next"}
      submitBehavior={onNext && "submit"}
      onSubmitEditing={onNext}
      counter={`${value.length} / ${limit}`}
      error={error?.message}
      remark={remark}
      testID={`field-${name}`}
    />
  );
}

function limitRemark(typed: number, kept: number, limit: number): string | undefined {
  if (typed < limit) return undefined;
  const reached = `Limit of ${counted(limit, "character")} reached.`;
  return kept < typed ? `${reached} ${counted(typed - kept, "character")} did not fit.` : reached;
}

import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import type { LongNote } from "@/core/release/fields";
import { FIELD_NAMES } from "@/core/release/names";

import type { LineComposer } from "../hooks/useLineComposer";

import { DiscardDialog } from "./DiscardDialog";

interface LineFormProps {
  composer: LineComposer;
  field: LongNote;
}

/** The body of a sheet that adds a dated line. */
export function LineForm({ composer, field }: LineFormProps): ReactNode {
  const add = (): void => composer.add(field);
  return (
    <>
      <TextField
        autoFocus
        label={`Add to ${FIELD_NAMES[field].toLowerCase()}`}
        placeholder="Today’s date goes in front"
        value={composer.text}
        onChangeText={composer.type}
        error={composer.error}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={add}
        testID="line-input"
      />
      <Button
        kind="solid"
        title="Add line"
        disabled={!composer.hasText}
        onPress={add}
        testID="line-save"
      />
      {composer.isAsking && (
        <DiscardDialog onDiscard={composer.close} onKeep={composer.keepEditing} />
      )}
    </>
  );
}

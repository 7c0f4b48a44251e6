import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect, useRef, useState } from "react";
import { useForm, type Control, type Resolver } from "react-hook-form";

import type { UnsavedEdit } from "@/core/notebook/unsaved";
import type { Note } from "@/core/release/fields";
import { editorFormSchema } from "@/core/release/form";
import type { ReleaseFields } from "@/core/release/release";
import { useLeaveGuard } from "@/navigation/useLeaveGuard";
import { useRoutes } from "@/navigation/useRoutes";
import { discardUnsaved, keepUnsaved, saveEdit } from "@/store/editorActions";
import { useNotebook } from "@/store/state";

const resolver = standardSchemaResolver(editorFormSchema) as Resolver<ReleaseFields>;

interface Editor {
  control: Control<ReleaseFields>;
  focus: (field: Note) => void;
  /** Whether "Discard changes?" is being asked. */
  isAsking: boolean;
  save: () => void;
  cancel: () => void;
  discard: () => void;
  keepEditing: () => void;
}

/** The form, its stored draft and the ways out. */
export function useEditor(draft: UnsavedEdit): Editor {
  const { control, handleSubmit, setFocus, subscribe } = useForm<ReleaseFields>({
    defaultValues: draft.values,
    mode: "all",
    resolver,
  });
  const { back } = useRoutes();
  const [isAsking, setIsAsking] = useState(false);
  // State arrives a render too late for a second tap, or for a keystroke during the way out.
  const isFinished = useRef(false);
  const hasChanges = useNotebook((state) => state.unsaved.some(({ id }) => id === draft.id));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isFinished.current) keepUnsaved({ ...draft, values: { ...values } });
        },
      }),
    [subscribe, draft]
  );

  useLeaveGuard(hasChanges, isFinished, () => setIsAsking(true));

  const finish = (): void => {
    isFinished.current = true;
    setIsAsking(false);
    back();
  };

  return {
    control,
    focus: setFocus,
    isAsking,
    save: () =>
      void handleSubmit((fields) => {
        if (!isFinished.current && saveEdit(draft, fields)) finish();
      })(),
    cancel: back,
    discard: () => {
      discardUnsaved(draft.id);
      finish();
    },
    keepEditing: () => setIsAsking(false),
  };
}

import * as z from "zod/mini";

import { releaseFieldsSchema } from "@/core/release/release";

/** The unsaved text of one editor. */
const editSchema = z.object({
  /** Also the id of the release, if the draft becomes a new one. */
  id: z.string(),
  /** The release that is being edited, or null for a new one. */
  releaseId: z.nullable(z.string()),
  initial: releaseFieldsSchema,
  values: releaseFieldsSchema,
});

export type UnsavedEdit = Readonly<z.output<typeof editSchema>>;

export function readUnsaved(value: unknown): UnsavedEdit[] {
  return Array.isArray(value) ? value.flatMap((item) => editSchema.safeParse(item).data ?? []) : [];
}

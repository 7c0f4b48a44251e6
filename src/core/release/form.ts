import * as z from "zod/mini";

import { singleLine } from "@/utils/text";

import { releaseFieldsSchema } from "./release";

const oneLine = z.string().check(z.overwrite(singleLine));

export const editorFormSchema = z.extend(releaseFieldsSchema, {
  label: oneLine.check(z.trim(), z.minLength(1, "Enter a label.")),
  versionNote: oneLine,
  platformNote: oneLine,
});

import * as z from "zod/mini";

import { counted, isBlank, singleLine, withoutHalfCharacters } from "@/utils/text";

import type { Note } from "./fields";
import { releaseFieldsSchema, type ReleaseFields } from "./release";
import { limitOf } from "./rules";

const typedText = z.string().check(z.overwrite(withoutHalfCharacters));
const oneLine = typedText.check(z.overwrite(singleLine), z.trim());

/** The editor's rules. A stored note that is over its limit may stay as long, but not grow. */
export function formSchemaFor(stored: ReleaseFields): z.ZodMiniType<ReleaseFields, ReleaseFields> {
  const fits = (note: Note): z.core.$ZodCheck<string> => {
    const limit = limitOf(stored, note);
    return z.refine((text: string) => text.length <= limit, {
      error: ({ input }) =>
        `Shorten this by ${counted(String(input).length - limit, "character")}.`,
    });
  };
  return z.extend(releaseFieldsSchema, {
    label: oneLine.check(
      z.refine((text) => !isBlank(text), "Enter a label."),
      fits("label")
    ),
    versionNote: oneLine.check(fits("versionNote")),
    platformNote: oneLine.check(fits("platformNote")),
    riskNote: typedText.check(fits("riskNote")),
    shipNote: typedText.check(fits("shipNote")),
    followUpNote: typedText.check(fits("followUpNote")),
  });
}

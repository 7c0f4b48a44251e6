import { NOTE_LIMITS, type LongNote } from "@/core/release/fields";
import type { Release } from "@/core/release/release";
import { localDay } from "@/core/release/times";
import { singleLine } from "@/utils/text";

export type DatedLine = { kind: "fits"; note: string } | { kind: "tooLong"; room: number };

/** The note with "2027-01-06: text" on a new line, or how much text there is room for. */
export function withDatedLine(
  release: Release,
  field: LongNote,
  text: string,
  now: number
): DatedLine {
  const existing = release[field];
  const lineBreak = existing === "" || existing.endsWith("\n") ? "" : "\n";
  const start = `${existing}${lineBreak}${localDay(now)}: `;
  const note = start + singleLine(text).trim();
  return note.length <= NOTE_LIMITS[field]
    ? { kind: "fits", note }
    : { kind: "tooLong", room: Math.max(0, NOTE_LIMITS[field] - start.length) };
}

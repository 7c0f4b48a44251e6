import { isStep, readLines } from "@/core/notes/lines";
import { LONG_NOTES, type LongNote, type Status } from "@/core/release/fields";
import type { Release } from "@/core/release/release";
import { clip } from "@/utils/text";

import { findSpans } from "./normalize";
import { wordsBeyondHeading } from "./search";

/** More than two lines hold on any screen. Laying out the rest would be wasted. */
const MOST_SHOWN = 240;
const LEAD_IN = 12;

/** The notes that a row of each status may show, the most telling first. */
const NOTES_BY_STATUS: Record<Status, readonly LongNote[]> = {
  ship_risk: LONG_NOTES,
  needs_details: LONG_NOTES,
  draft: ["shipNote", "riskNote", "followUpNote"],
  checked: ["shipNote", "riskNote", "followUpNote"],
  ready: ["followUpNote", "shipNote"],
};

/** One stored line of a note, as a row shows it. */
export interface Preview {
  note: LongNote;
  text: string;
  /** How many unticked steps the note has, if the line is one of them. */
  openSteps: number;
}

/** Why a search found the row, or else what a release of its status is waiting for. */
export function previewOf(release: Release, words: readonly string[]): Preview | undefined {
  const inNotes = wordsBeyondHeading(release, words);
  if (inNotes.length > 0) return matchingPassage(release, inNotes);

  for (const note of NOTES_BY_STATUS[release.status]) {
    const lines = readLines(release[note]);
    const open = lines.filter((line) => isStep(line) && !line.isTicked);
    const line =
      open.find(({ text }) => text !== "") ??
      lines.findLast(({ kind }) => kind === "plain" || kind === "heading");
    if (line) return { note, text: clip(line.text, MOST_SHOWN), openSteps: open.length };
  }
  return undefined;
}

function matchingPassage(release: Release, words: readonly string[]): Preview | undefined {
  for (const note of LONG_NOTES) {
    // A line is shown with its date or bullet only if that is where the match is.
    for (const line of readLines(release[note]).flatMap(({ text, source }) => [text, source])) {
      const [span] = findSpans(line, words);
      if (!span) continue;
      const start = clip(line, span[0] - LEAD_IN).length;
      const text = (start > 0 ? "…" : "") + clip(line.slice(start), MOST_SHOWN);
      return { note, text, openSteps: 0 };
    }
  }
  return undefined;
}

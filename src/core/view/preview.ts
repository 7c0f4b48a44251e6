import { LONG_NOTES } from "@/core/release/fields";
import { FIELD_NAMES } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { clip, singleLine, splitsPair } from "@/utils/text";

import { findSpans } from "./normalize";
import { matchesHeading } from "./search";

/** About what two lines of a row hold on a phone. */
const TWO_LINES = 96;
/** More than two lines hold on any screen. Laying out the rest would be wasted. */
const MOST_SHOWN = 240;
const LEAD_IN = 24;
const BULLET = /^\s*[-*•]\s/;

/** The text in a row's inset strip: why a search found the row, or else its latest risk. */
export function previewOf(release: Release, needle: string): string {
  if (needle && !matchesHeading(release, needle)) return matchingPassage(release, needle);
  const isAtRisk = release.status === "ship_risk" || release.status === "needs_details";
  return isAtRisk ? latestLines(release.riskNote) : "";
}

/** Notes grow at the end, so the last line always shows, with as many before it as fit. */
function latestLines(note: string): string {
  const lines = note.split("\n").flatMap((line) => line.replace(BULLET, "").trim() || []);
  let text = lines.pop() ?? "";
  for (const line of lines.reverse()) {
    if (line.length + text.length > TWO_LINES) break;
    text = `${line} · ${text}`;
  }
  return clip(text, MOST_SHOWN);
}

function matchingPassage(release: Release, needle: string): string {
  for (const field of LONG_NOTES) {
    const note = release[field];
    const [span] = findSpans(note, needle);
    if (!span) continue;
    let start = Math.max(0, span[0] - LEAD_IN);
    if (splitsPair(note, start)) start--;
    const passage = singleLine(clip(note.slice(start), MOST_SHOWN));
    return `${FIELD_NAMES[field]}: ${start > 0 ? "…" : ""}${passage}`;
  }
  return "";
}

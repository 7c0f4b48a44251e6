import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";

import { REASONS, Refusal } from "./refusals";

/** How .xlsx, .ods and .numbers files begin, and how .xls files do. */
const WORKBOOK_SIGNATURES = ["PK\x03\x04", "\xd0\xcf\x11\xe0"];
const SAMPLE_BYTES = 8192;

export function textOf(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_SIGNATURES.includes(signature)) throw new Refusal(REASONS.workbook);
  try {
    return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
  } catch {
    throw new Refusal(REASONS.binary);
  }
}

/**
 * chardet is too slow for a whole file, so it gets the stretch around the first accent. That goes in
 * four times, because chardet is sure of UTF-8 only after four accents.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const accent = bytes.findIndex((byte) => byte > 0x7f);
  // Neither end may fall inside a character, in UTF-16 or UTF-8.
  const start = Math.max(0, accent - (accent % 2) - SAMPLE_BYTES / 8);
  const stretch = [...bytes.subarray(start, start + SAMPLE_BYTES)];
  if (stretch.length === SAMPLE_BYTES)
    stretch.splice(stretch.findLastIndex((byte) => byte <= 0x7f));
  return Uint8Array.from(stretch.concat(stretch, stretch, stretch));
}

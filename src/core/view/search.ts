import { LONG_NOTES } from "@/core/release/fields";
import type { Release } from "@/core/release/release";

import { normalize } from "./normalize";

/** Rows are never changed in place, so a key stays right for as long as its row exists. */
function cachedKey(textOf: (release: Release) => string): (release: Release) => string {
  const keys = new WeakMap<Release, string>();
  return (release) => {
    let key = keys.get(release);
    if (key === undefined) keys.set(release, (key = normalize(textOf(release))));
    return key;
  };
}

const headingKey = cachedKey((row) => `${row.label}\n${row.versionNote}\n${row.platformNote}`);
const notesKey = cachedKey((row) => LONG_NOTES.map((note) => row[note]).join("\n"));

/** Calling one of these ahead of a search does that row's normalizing early. */
export const SEARCH_KEYS = [headingKey, notesKey];

export function toNeedle(query: string): string {
  return normalize(query).trim();
}

export function matchesHeading(release: Release, needle: string): boolean {
  return headingKey(release).includes(needle);
}

export function isMatch(release: Release, needle: string, includesNotes: boolean): boolean {
  return matchesHeading(release, needle) || (includesNotes && notesKey(release).includes(needle));
}

export function searched(
  rows: readonly Release[],
  needle: string,
  includesNotes: boolean
): readonly Release[] {
  return needle ? rows.filter((row) => isMatch(row, needle, includesNotes)) : rows;
}

import type { Entry } from "../types/review";

import { previewOf } from "./preview";
import { isSection } from "./sections";

/** The least height of each part of the list, at the standard text size. */
const LEAST = { section: 44, row: 88, version: 20, preview: 40 };

/** How many of the first entries are sure to fill `height`. */
export function screenfulOf(entries: readonly Entry[], height: number): number {
  let filled = 0;
  const index = entries.findIndex((entry) => (filled += leastHeight(entry)) >= height);
  return index < 0 ? entries.length : index + 1;
}

/** The first `count` of `entries`, followed by whatever `drawn` has below that. */
export function staged(
  entries: readonly Entry[],
  count: number,
  drawn: readonly Entry[]
): readonly Entry[] {
  if (count === entries.length) return entries;
  const first = entries.slice(0, count);
  const below = drawn.slice(count).filter(({ id }) => !first.some((entry) => entry.id === id));
  return [...first, ...below].slice(0, entries.length);
}

function leastHeight(entry: Entry): number {
  if (isSection(entry)) return LEAST.section;
  const hasVersion = entry.versionNote !== "" || entry.platformNote !== "";
  return LEAST.row + (hasVersion ? LEAST.version : 0) + (previewOf(entry, "") ? LEAST.preview : 0);
}

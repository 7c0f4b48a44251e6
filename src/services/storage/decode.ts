import type { Damage, Notebook } from "@/core/notebook/notebook";
import { readSettings } from "@/core/notebook/settings";
import { readUnsaved } from "@/core/notebook/unsaved";
import { readRows } from "@/core/release/readRows";
import type { Release } from "@/core/release/release";
import { readJson } from "@/utils/json";

import {
  UNSAVED_KEY,
  PAGE_COUNT_KEY,
  pageIndexOf,
  partKey,
  RELEASES_KEY,
  SETTINGS_KEY,
} from "./keys";
import type { Page } from "./pages";

interface Decoded {
  notebook: Notebook;
  /** Null when the stored pages must be replaced. */
  pages: Page[] | null;
  /** How many pages there should be, readable or not. */
  pageCount: number;
  damage: Damage | null;
}

/** Far more than the largest notebook needs. It bounds the work that a damaged count can cause. */
const MAX_PAGES = 10_000;

/** Reads a notebook from stored texts, by key, keeping all that can be kept. */
export function decodeNotebook(texts: ReadonlyMap<string, string>, newId: () => string): Decoded {
  const stated = Math.min(Number(texts.get(PAGE_COUNT_KEY)) || 0, MAX_PAGES);
  const pageCount = Math.max(0, stated, ...[...texts.keys()].map((key) => pageIndexOf(key) + 1));
  const pageTexts = Array.from({ length: pageCount }, (_, at) =>
    texts.get(partKey(RELEASES_KEY, at))
  );
  const arrays = pageTexts.map(readJson).filter((value) => Array.isArray(value));
  const { rows, rejected, hasNewIds } = readRows(([] as unknown[]).concat(...arrays), newId);

  const isDamaged = rejected > 0 || arrays.length < pageCount;
  const rawText = (): string => pageTexts.filter((text) => text !== undefined).join("\n");

  return {
    notebook: {
      releases: rows,
      settings: readSettings(readJson(texts.get(SETTINGS_KEY))),
      // Most launches have no unsaved text, and then never load its schema.
      unsaved: texts.has(UNSAVED_KEY) ? readUnsaved(readJson(texts.get(UNSAVED_KEY))) : [],
    },
    // A row that was repaired is a new object, so its page counts as changed at the next write.
    pages:
      isDamaged || hasNewIds
        ? null
        : arrays.map((array, at) => ({
            rows: array as Release[],
            length: pageTexts[at]?.length ?? 0,
          })),
    pageCount,
    damage: isDamaged ? { rawText: rawText(), keptRows: rows.length } : null,
  };
}

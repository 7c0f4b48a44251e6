import type { Release } from "@/core/release/release";

/** A run of whole rows that is stored as one JSON array. */
export interface Page {
  rows: readonly Release[];
  length: number;
  /** Present when the page differs from the stored one. */
  text?: string;
}

/** A page is filled only this far, so that its rows can grow without spilling into the next. */
const FILL = 0.9;

/**
 * Splits `rows`, in order, into pages of at most `limit` units. Rows stay on the page that they had
 * in `stored`, so that a small change alters one page.
 */
export function paginate(rows: readonly Release[], stored: readonly Page[], limit: number): Page[] {
  if (limit === Infinity) return [toPage(rows, JSON.stringify(rows))];

  const pages = layOut(rows, stored, limit);
  const length = pages.reduce((sum, page) => sum + page.length, 0);
  const fitsOnePage = length <= limit * FILL;
  const isMostlyEmpty = length < ((pages.length - 1) * limit) / 3;
  return pages.length > 1 && (fitsOnePage || isMostlyEmpty) ? layOut(rows, [], limit) : pages;
}

function layOut(rows: readonly Release[], stored: readonly Page[], limit: number): Page[] {
  const homes = new Map<string, number>();
  stored.forEach((page, index) => page.rows.forEach((row) => homes.set(row.id, index)));

  const pages: Page[] = [];
  let start = 0;
  do {
    const index = pages.length;
    let end = start;
    for (let row = rows[end]; row && (homes.get(row.id) ?? index) <= index;) row = rows[++end];

    const members = rows.slice(start, end);
    const old = stored[index];
    const isUnchanged =
      old?.rows.length === members.length && members.every((row, at) => row === old.rows[at]);
    const page = isUnchanged
      ? { rows: old.rows, length: old.length }
      : fill(members, (row) => (homes.has(row.id) ? limit : limit * FILL), limit);
    pages.push(page);
    start += page.rows.length;
  } while (start < rows.length);
  return pages;
}

/** Takes rows while they fit. If that fills the page to the brim, it steps back to leave room. */
function fill(rows: readonly Release[], roomFor: (row: Release) => number, limit: number): Page {
  const parts: string[] = [];
  let length = 1;
  let comfortable = 1;
  for (const row of rows) {
    const part = JSON.stringify(row);
    length += part.length + 1;
    if (parts.length > 0 && length > roomFor(row)) break;
    parts.push(part);
    if (length <= limit * FILL) comfortable = parts.length;
  }
  const count = length > limit ? comfortable : parts.length;
  return toPage(rows.slice(0, count), `[${parts.slice(0, count).join(",")}]`);
}

function toPage(rows: readonly Release[], text: string): Page {
  return { rows, length: text.length, text };
}

import { clip, splitsPair } from "@/utils/text";

/**
 * Holds an edit to `limit` by shortening what was inserted, never the text that was already there.
 * A stored note that is over the limit may shrink but not grow.
 */
export function fitEdit(previous: string, next: string, limit: number): string {
  const allowed = Math.max(limit, previous.length);
  if (next.length <= allowed) return next;

  let head = 0;
  while (head < previous.length && previous[head] === next[head]) head++;
  if (splitsPair(next, head)) head--;

  let tail = 0;
  while (tail < previous.length - head && previous.at(-1 - tail) === next.at(-1 - tail)) tail++;
  if (splitsPair(next, next.length - tail)) tail--;

  const end = next.length - tail;
  return next.slice(0, head) + clip(next.slice(head, end), allowed - head - tail) + next.slice(end);
}

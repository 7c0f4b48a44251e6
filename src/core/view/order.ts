import type { Settings } from "@/core/notebook/settings";
import type { Priority } from "@/core/release/fields";
import type { Release } from "@/core/release/release";

type Order = (a: Release, b: Release) => number;

const RANKS: Record<Priority, number> = { critical: 0, high: 1, medium: 2, low: 3 };

const byUpdate: Order = (a, b) => {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
};

const byPriority: Order = (a, b) =>
  a.priority === b.priority ? byUpdate(a, b) : RANKS[a.priority] - RANKS[b.priority];

/** `rows` in order. Given an earlier result, it sorts only the rows that changed since. */
export function inOrder(
  rows: readonly Release[],
  mode: Settings["sortMode"],
  earlier?: readonly Release[]
): Release[] {
  const order = mode === "priority" ? byPriority : byUpdate;
  if (!earlier) return [...rows].sort(order);

  const changed = new Set(rows);
  const kept = earlier.filter((row) => changed.delete(row));
  const waiting = [...changed].sort(order).reverse();
  const result: Release[] = [];
  for (const row of kept) {
    for (let next = waiting.at(-1); next && order(next, row) < 0; next = waiting.at(-1)) {
      result.push(next);
      waiting.pop();
    }
    result.push(row);
  }
  return result.concat(waiting.reverse());
}

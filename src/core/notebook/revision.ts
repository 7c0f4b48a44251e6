import type { Release } from "@/core/release/release";
import { indexById } from "@/utils/collections";

/** The notebook on either side of one change, which is all that Undo needs. */
interface Revision {
  before: readonly Release[];
  after: readonly Release[];
}

/** Takes back `revision` in `current`. A row that changed again since then is left alone. */
export function revert(
  current: readonly Release[],
  { before, after }: Revision
): readonly Release[] {
  if (current === after) return before;

  const earlier = indexById(before);
  const left = indexById(after);
  const present = indexById(current);
  return [
    ...current.map((row) =>
      row.updatedAt === left.get(row.id)?.updatedAt ? (earlier.get(row.id) ?? row) : row
    ),
    ...before.filter(({ id }) => !left.has(id) && !present.has(id)),
  ];
}

import { selectWalk } from "@/store/selectors";
import { useNotebook } from "@/store/state";

export interface Walk {
  /** Counted from 1. */
  position: number;
  length: number;
  previousId: string | undefined;
  nextId: string | undefined;
}

/** Where a release stands in the view that Detail was opened from, if it was opened from one. */
export function useWalk(id: string): Walk | undefined {
  const rows = useNotebook(selectWalk);
  const index = rows.findIndex((row) => row.id === id);
  if (index < 0) return undefined;
  return {
    position: index + 1,
    length: rows.length,
    previousId: rows[index - 1]?.id,
    nextId: rows[index + 1]?.id,
  };
}

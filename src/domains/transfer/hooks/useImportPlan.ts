import { useEffect, useState } from "react";

import { planImport, type ImportInput, type ImportOutcome } from "@/core/csv/plan";
import type { Release } from "@/core/release/release";
import { useNotebook } from "@/store/state";

/** How long the work runs before the screen gets a turn. */
const SLICE_MS = 25;

interface Planning {
  /** From 0 to 1. */
  progress: number;
  outcome?: ImportOutcome;
}

/** What a plan was made from. It is true only while both still stand. */
interface Basis {
  input: Promise<ImportInput>;
  releases: readonly Release[];
}

/** Plans the import of `input` a slice at a time, and afresh whenever the notebook changes. */
export function useImportPlan(input: Promise<ImportInput> | undefined): Planning {
  const releases = useNotebook((state) => state.releases);
  const defaultStatus = useNotebook((state) => state.settings.defaultStatus);
  const [latest, setLatest] = useState<Planning & Basis>();

  useEffect(() => {
    let isWanted = true;
    void input?.then(async (arrived) => {
      const task = planImport(arrived, releases, defaultStatus);
      while (isWanted) {
        const deadline = Date.now() + SLICE_MS;
        let next = task.next();
        while (!next.done && Date.now() < deadline) next = task.next();
        if (next.done) return setLatest({ input, releases, progress: 1, outcome: next.value });
        setLatest({ input, releases, progress: next.value });
        await new Promise((resolve) => setTimeout(resolve));
      }
    });
    return () => {
      isWanted = false;
    };
  }, [input, releases, defaultStatus]);

  return latest?.releases === releases && latest.input === input ? latest : { progress: 0 };
}

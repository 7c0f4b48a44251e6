import { readFileSync } from "node:fs";

import { planImport } from "@/core/csv/plan";

/** Five releases as a spreadsheet saves them, under a title and beside a column of its own. */
export const spreadsheet = readFileSync(require.resolve("./fixtures/spreadsheet.csv"), "utf8");

/** The plan or the refusal for importing text or bytes into a notebook of `releases`. */
export function planFor(data, releases = []) {
  const task = planImport({ kind: "read", data }, releases, "draft");
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
  }
}

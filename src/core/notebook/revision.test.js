import { revised } from "@/core/release/rules";
import { rows } from "@testing/rows";

import { revert } from "./revision";

const NOW = "2027-01-06T09:42:00.000Z";

test("a row that changed again since the revision is left alone", () => {
  const before = rows({}, {}, {});
  const after = before.slice(0, 2).map((row) => revised(row, { status: "ready" }, NOW));
  const edited = revised(after[1], { shipNote: "From another tab" }, NOW);
  expect(revert([after[0], edited], { before, after })).toEqual([before[0], edited, before[2]]);
});

import * as fc from "fast-check";

import { anyReleases, check } from "@testing/arbitraries";
import { rows } from "@testing/rows";

import { mergeNotebooks } from "./merge";

function merged(base, mine, theirs) {
  const notebook = (releases) => ({ releases, settings: {}, unsaved: [] });
  // The other tab's rows always arrive as copies.
  return mergeNotebooks(notebook(base), notebook(mine), notebook(structuredClone(theirs))).releases;
}

test("when two tabs change different rows, every change is kept", () => {
  const fate = fc.record({
    tab: fc.constantFrom("mine", "theirs"),
    act: fc.constantFrom("keep", "add", "edit", "delete"),
  });
  check(anyReleases, fc.array(fate, { minLength: 12 }), (releases, fates) => {
    const after = (...tabs) =>
      releases.flatMap((row, at) => {
        const { tab, act } = fates[at];
        if (!tabs.includes(tab)) return act === "add" ? [] : row;
        return { keep: row, add: row, edit: { ...row, label: "Edited" }, delete: [] }[act];
      });
    const byId = (list) => Object.fromEntries(list.map((row) => [row.id, row]));
    expect(byId(merged(after(), after("mine"), after("theirs")))).toEqual(
      byId(after("mine", "theirs"))
    );
  });
});

test("changes to one row combine, and no line of a note is dropped", () => {
  const [base] = rows({ riskNote: "Login" });
  const mine = { ...base, status: "ready", riskNote: "Login\nMine" };
  const theirs = { ...base, priority: "high", riskNote: "Login\nTheirs" };
  expect(merged([base], [mine], [theirs])).toMatchObject([
    { status: "ready", priority: "high", riskNote: "Login\nMine\nTheirs" },
  ]);
});

test("a row that one tab deleted and the other changed is kept", () => {
  const [base] = rows({});
  const changed = { ...base, status: "ready" };
  expect(merged([base], [], [changed])).toEqual([changed]);
  expect(merged([base], [changed], [])).toEqual([changed]);
});

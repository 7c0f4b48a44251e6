import * as fc from "fast-check";

import { check } from "@testing/arbitraries";

import { mergeFields } from "./merge";

function merged(...versions) {
  const [base, mine, theirs] = versions.map((lines) => ({ shipNote: [...lines].join("\n") }));
  return mergeFields(base, mine, theirs).values.shipNote;
}

test.each([
  ["a line that the note already has is added again", "AB", "aB", "ABA", "aBA"],
  ["both add at the end", "AB", "ABm", "ABA", "ABmA"],
  ["neighbouring lines change", "ABC", "aBC", "AbC", "abC"],
  ["both change one line", "ABC", "AmC", "AtC", "AmtC"],
  ["both make one change", "AB", "aBm", "aB", "aBm"],
  ["one removes what the other changed", "AB", "A", "Ab", "Ab"],
  ["the note was empty", "", "m", "t", "mt"],
])("when %s", (_, base, mine, theirs, result) => {
  expect(merged(base, mine, theirs)).toBe([...result].join("\n"));
});

test("every added, changed and removed line of either side applies", () => {
  const fate = fc.constantFrom("keep", "keep", "change", "remove", "add");
  check(fc.array(fc.tuple(fate, fate)), (fates) => {
    const version = (side) =>
      fates.flatMap((pair, at) => {
        const [old, own] = [`old ${at}`, `new ${side} ${at}`];
        return { keep: old, change: own, remove: [], add: [old, own] }[pair[side] ?? "keep"];
      });
    const [mine, theirs, base] = [0, 1, 2].map(version);
    const expected = [
      ...mine.filter((line) => !base.includes(line) || theirs.includes(line)),
      ...theirs.filter((line) => !base.includes(line)),
    ];
    expect(merged(base, mine, theirs).split("\n").filter(Boolean).sort()).toEqual(expected.sort());
  });
});

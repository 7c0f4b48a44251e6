import * as fc from "fast-check";

import { check } from "@testing/arbitraries";

import { appended } from "./append";
import { isStep, readLines } from "./lines";
import { carriedSteps, toggleStep } from "./steps";

const stepsOf = (note) => readLines(note).filter(isStep);

const anyLine = fc.tuple(
  fc.constantFrom("", "  ", "\t"),
  fc.constantFrom("", "- ", "* ", "1. ", "## ", "2027-01-05: "),
  fc.constantFrom("", "[ ] ", "[] ", "[x] ", "[X] ", "[x]"),
  fc.constantFrom("", "Tag it", "Tag it", "[ ] 🚀", "Before:", "(link)"),
  fc.constantFrom("\n", "\r\n", "\r")
);
const anyNote = fc.array(anyLine).map((lines) => lines.flat().join(""));

test.each([
  ["- [ ] Tag it", "Tag it", false],
  ["[] Tag it", "Tag it", false],
  ["\t\t* [X] Tag it", "Tag it", true],
  ["12) [x] Tag it", "Tag it", true],
  ["- 1. [ ]\u00a0Tag it", "Tag it", false],
  ["1. - [x] Tag it", "Tag it", true],
  ["- - [ ] Tag it", "Tag it", false],
  ["-   [ ] [`VERSION`](./VERSION)", "[`VERSION`](./VERSION)", false],
  ["• [ ] Check these files:", "Check these files:", false],
])("%j is a step", (line, text, isTicked) => {
  expect(stepsOf(line)).toMatchObject([{ text, isTicked }]);
});

test.each(["[x](https://example.com)", "- [1.1.0] - soon", "Put [ ] here", "- [ ]", "[  ] Wide"])(
  "%j is not a step",
  (line) => expect(stepsOf(line)).toEqual([])
);

test("a tick changes only its own box", () => {
  check(anyNote, fc.nat(), (note, pick) => {
    const boxes = [...note.matchAll(/(?<=^[ \t]*(?:- |\* |1\. )?)\[[ xX]?\](?= )/gm)];
    expect(stepsOf(note)).toHaveLength(boxes.length);
    fc.pre(boxes.length > 0);
    const { 0: box, index } = boxes[pick % boxes.length];
    expect(toggleStep(note, pick % boxes.length)).toBe(
      note.slice(0, index) + (/x/i.test(box) ? "[ ]" : "[x]") + note.slice(index + box.length)
    );
  });
});

test("carrying keeps every step, unticked, and twice gives what once does", () => {
  check(anyNote, (note) => {
    const carried = carriedSteps(note);
    expect(stepsOf(carried)).toMatchObject(
      stepsOf(note).map(({ text }) => ({ text, isTicked: false }))
    );
    expect(carried.length).toBeLessThanOrEqual(note.length);
    expect(carriedSteps(carried)).toBe(carried);
  });
});

test("carrying keeps only the headings that have a step before the next", () => {
  const note = [
    "# Release",
    "## Build",
    "Ask first",
    "- [x] Bump",
    "  - [X] app",
    "Notes:",
    "Went well",
    "Stores:",
    "2027-01-05: Left to do:",
    "1. [] Submit",
  ];
  expect(carriedSteps(note.join("\r\n"))).toBe(
    "## Build\n- [ ] Bump\n  - [ ] app\nStores:\n1. [] Submit"
  );
});

test("a line that is all bold is a heading, and one that only starts so is not", () => {
  const kept = "**Testing**\n- [ ] Tablets\n**Stores:**\n- [ ] Submit";
  expect(carriedSteps(kept.replace("\n", "\n**Due:** Friday\n"))).toBe(kept);
  expect(appended("", kept, "step", "2027-01-06")).toBe(kept);
  expect(readLines(kept)[0].text).toBe("Testing");
});

test.each([
  ["line", "Old", " one\ntwo ", "Old\n2027-01-06: one two"],
  ["line", " \n", "[ ] Tag", "[ ] Tag"],
  ["line", "", "Said QA\n- [x] Tag", "2027-01-06: Said QA\n- [x] Tag"],
  ["step", "Old\n", "Tag\r\n\r\n  * Push\n- [x] Done", "Old\n- [ ] Tag\n  - [ ] Push\n- [x] Done"],
  ["step", "", "## Build\n- [ ] Bump", "## Build\n- [ ] Bump"],
])("as a %s, %j takes %j", (kind, note, typed, result) => {
  expect(appended(note, typed, kind, "2027-01-06")).toBe(result);
});

import * as fc from "fast-check";

import { awkwardText, check } from "@testing/arbitraries";

import { fitEdit } from "./fitEdit";

test("an insertion keeps all the text around it, and as many whole characters as fit", () => {
  const inserted = fc.string({ unit: fc.constantFrom("x", "🚁", "🎉") });
  check(awkwardText, inserted, awkwardText, fc.nat(12), (head, pasted, tail, room) => {
    let fitting = "";
    for (const character of pasted) {
      if (fitting.length + character.length > room) break;
      fitting += character;
    }
    const limit = head.length + tail.length + room;
    expect(fitEdit(head + tail, head + pasted + tail, limit)).toBe(head + fitting + tail);
  });
});

test("no edit leaves half a character", () => {
  const emoji = fc.string({ unit: fc.constantFrom("a", "🚀", "🚁", "🎀") });
  check(emoji, emoji, fc.nat(12), (previous, next, limit) => {
    const fitted = fitEdit(previous, next, limit);
    expect(fitted.isWellFormed()).toBe(true);
    expect(fitted.length).toBeLessThanOrEqual(Math.max(limit, previous.length));
  });
});

test("a stored note that is over the limit may shrink but not grow", () => {
  expect(fitEdit("abcdef", "abcde", 3)).toBe("abcde");
  expect(fitEdit("abcdef", "abcdefg", 3)).toBe("abcdef");
});

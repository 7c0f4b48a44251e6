import * as fc from "fast-check";

import { awkwardText, check } from "@testing/arbitraries";

import { findSpans, fold } from "./fold";

test.each([
  ["Café", "cafe"],
  ["İskele Işığı", "iskele isigi"],
  ["Straße", "STRASSE"],
  ["STRAẞE", "strasse"],
  ["ΟΔΟΣ", "οδοσ"],
  ["Ｖ２．０", "v2.0"],
  ["ｱｯﾌﾟ", "あっぷ"],
  ["تَحْدِيث ٢", "تحديث 2"],
  ["it’s", "it's"],
])("%s is found by %s", (text, query) => {
  expect(fold(query)).toBe(fold(text));
});

test.each([
  ["2.10", "2x10"],
  ["が", "か"],
  ["달빛", "다"],
])("%s is not found by %s", (text, query) => {
  expect(fold(text)).not.toContain(fold(query));
});

test("case and Unicode form never matter", () => {
  check(fc.string({ unit: "grapheme" }), awkwardText, (any, awkward) => {
    expect(fold(any.normalize("NFD"))).toBe(fold(any.normalize("NFC")));
    expect(fold(awkward.toUpperCase())).toBe(fold(awkward.toLowerCase()));
  });
});

test("spans are in order, hold whole characters, and exist just when the text matches", () => {
  check(awkwardText, awkwardText, awkwardText, (before, middle, after) => {
    const [text, needle] = [before + middle + after, fold(middle)];
    const spans = findSpans(text, needle);
    expect(spans.length > 0).toBe(needle !== "");
    expect(spans.flat()).toEqual(spans.flat().sort((a, b) => a - b));
    for (const span of spans) expect(text.slice(...span).isWellFormed()).toBe(true);
    if (spans[0]) expect(fold(text.slice(...spans[0]))).toContain(needle);
  });
});

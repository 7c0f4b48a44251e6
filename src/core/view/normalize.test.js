import * as fc from "fast-check";

import { awkwardText, check } from "@testing/arbitraries";

import { findSpans, normalize } from "./normalize";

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
  expect(normalize(query)).toBe(normalize(text));
});

test.each([
  ["2.10", "2x10"],
  ["が", "か"],
  ["달빛", "다"],
])("%s is not found by %s", (text, query) => {
  expect(normalize(text)).not.toContain(normalize(query));
});

test("case and Unicode form never matter", () => {
  check(fc.string({ unit: "grapheme" }), awkwardText, (any, awkward) => {
    expect(normalize(any.normalize("NFD"))).toBe(normalize(any.normalize("NFC")));
    expect(normalize(awkward.toUpperCase())).toBe(normalize(awkward.toLowerCase()));
  });
});

test("spans are in order, hold whole characters, and exist just when the text matches", () => {
  check(awkwardText, awkwardText, awkwardText, (before, middle, after) => {
    const [text, needle] = [before + middle + after, normalize(middle)];
    const spans = findSpans(text, needle);
    expect(spans.length > 0).toBe(needle !== "");
    expect(spans.flat()).toEqual(spans.flat().sort((a, b) => a - b));
    for (const span of spans) expect(text.slice(...span).isWellFormed()).toBe(true);
    if (spans[0]) expect(normalize(text.slice(...spans[0]))).toContain(needle);
  });
});

import * as fc from "fast-check";

import { anyReleases, check } from "@testing/arbitraries";
import { rows } from "@testing/rows";

import { screenfulOf, staged } from "./staging";

test("a screenful is more rows when they are short, and never more than there are", () => {
  const short = rows(...Array(20).fill({ versionNote: "", platformNote: "" }));
  const tall = rows(...Array(20).fill({ status: "ship_risk", riskNote: "Login fails" }));
  expect(screenfulOf(short, 600)).toBe(7);
  expect(screenfulOf(tall, 600)).toBe(5);
  expect(screenfulOf(tall.slice(0, 2), 600)).toBe(2);
});

test("a staged list starts with the new entries, and repeats none", () => {
  const views = anyReleases.chain((all) => fc.tuple(fc.subarray(all), fc.shuffledSubarray(all)));
  check(views, fc.nat(600), ([entries, drawn], height) => {
    const count = screenfulOf(entries, height);
    const list = staged(entries, count, drawn);
    expect(list.slice(0, count)).toEqual(entries.slice(0, count));
    expect(new Set(list).size).toBe(list.length);
    expect(list.length).toBeLessThanOrEqual(entries.length);
  });
});

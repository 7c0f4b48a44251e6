import * as fc from "fast-check";

import { anyReleases, check } from "@testing/arbitraries";

import { inOrder } from "./order";

const RANKS = ["critical", "high", "medium", "low"];
const modes = fc.constantFrom("priority", "updated");

test("rows run by priority, then newest first, then by id", () => {
  check(anyReleases, modes, (releases, mode) => {
    const keyOf = ({ priority, updatedAt, id }) =>
      `${mode === "priority" ? RANKS.indexOf(priority) : ""} ${9e12 - Date.parse(updatedAt)} ${id}`;
    expect(inOrder(releases, mode).map(keyOf)).toEqual(releases.map(keyOf).sort());
  });
});

test("starting from any earlier result gives the same order", () => {
  check(anyReleases, modes, fc.nat(10), fc.nat(10), (releases, mode, dropped, kept) => {
    const earlier = inOrder(releases.slice(0, kept), mode);
    const now = releases.slice(dropped);
    expect(inOrder(now, mode, earlier)).toEqual(inOrder(now, mode));
  });
});

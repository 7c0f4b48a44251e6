import { act } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { find, fire, has, launch, rowIds, screen, storage, stored, tap, toast } from "@testing/app";
import { rows } from "@testing/rows";

const ROWS = rows({ status: "ready" }, {}, { status: "ready" }, { status: "checked" });

test("five taps delete every ready release, in one write with one Undo", async () => {
  await launch(ROWS, { "settings.v1": {} });
  await tap("status-chip-ready", "select-start", "select-all", "bulk-delete");
  expect(screen.getByText("Delete 2 releases?")).toBeVisible();
  await tap("confirm-accept");
  expect(stored()).toEqual([ROWS[1], ROWS[3]]);
  expect(storage.writes).toEqual([["releases.v1"]]);
  expect(toast()).toHaveTextContent(/Deleted 2 releases/);

  await tap("toast-undo");
  expect(stored()).toEqual(ROWS);
});

test("a long press starts selecting, and rows that have the value are left alone", async () => {
  await launch(ROWS);
  await fire(find("release-row-r0"), "longPress");
  await tap("release-row-r1", "release-row-r3");
  await fire(screen.getByTestId("row-status-r3", { includeHiddenElements: true }), "press");
  expect(screen.getByText("2 selected")).toBeVisible();

  await tap("bulk-status", "pick-status-ready");
  expect(stored().map((row) => row.status)).toEqual(["ready", "ready", "ready", "checked"]);
  expect(stored()[0]).toEqual(ROWS[0]);
  expect(has("bulk-status")).toBe(false);
});

test("a row that leaves the view leaves the selection", async () => {
  await launch(ROWS);
  await tap("select-start", "select-all", "status-chip-ready", "status-chip-ready");
  expect(rowIds()).toHaveLength(4);
  await tap("bulk-checklist", "pick-checklistState-complete");
  expect(stored().map((row) => row.checklistState === "complete")).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test("Select all passes over folded sections, and nothing acts on no rows", async () => {
  await launch(ROWS, { "settings.v1": { isGrouped: true, foldedStatuses: ["ready"] } });
  await tap("select-start");
  expect(find("bulk-delete")).toBeDisabled();
  await tap("select-all", "bulk-delete", "confirm-accept");
  expect(stored()).toEqual([ROWS[0], ROWS[2]]);
});

if (Platform.OS === "android") {
  test("the Back button ends selection, not the app", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await launch(ROWS);
    await tap("select-start");
    const [, onBack] = listen.mock.lastCall;
    act(() => expect(onBack()).toBe(true));
    expect(has("select-start")).toBe(true);
  });
}

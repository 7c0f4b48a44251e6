import { parse } from "csv-parse/sync";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";

import { doubleTap, find, launch, relaunch, screen, stored, tap, toast, wait } from "@testing/app";
import { files } from "@testing/device/files";
import { notebook, rows } from "@testing/rows";

const ROWS = rows({ priority: "low" }, { status: "ready" }, { status: "ship_risk" });
const clipboard = () => setStringAsync.mock.lastCall[0];
const copiedLabels = () => parse(clipboard(), { columns: true }).map((record) => record.label);

// Lets the share button's guard against a double tap run out.
afterEach(() => wait(1000));

test("previews the count and the first three records", async () => {
  await launch(ROWS);
  await tap("open-export");
  expect(find("export-scope-all")).toBeChecked();
  expect(screen.getByText("3 rows")).toBeVisible();
  expect(screen.getAllByText(/^(label|Release \d),/).map((line) => line.props.children)).toEqual([
    "label,version,platform,risk,ship,follow_up,priority,checklist_state,status,created_at,updated_at",
    expect.stringMatching(/^Release 1,2\.4,iOS,,,,medium,not_started,ready,/),
    expect.stringMatching(/^Release 2,.*,ship_risk,/),
  ]);
});

test("starts on the current view when a filter is on", async () => {
  await launch(ROWS);
  await tap("status-chip-ready", "open-export", "copy-csv");
  expect(toast()).toHaveTextContent(/Copied 1 row$/);
  await tap("export-scope-all", "copy-csv");
  expect(copiedLabels()).toEqual(["Release 1", "Release 2", "Release 0"]);
});

test("follows the grouped order, folded rows included", async () => {
  await launch(ROWS, { "settings.v1": { isGrouped: true, foldedStatuses: ["draft"] } });
  await tap("open-export", "export-scope-view", "copy-csv");
  expect(copiedLabels()).toEqual(["Release 2", "Release 0", "Release 1"]);
});

test.each([
  ["rejects", () => setStringAsync.mockRejectedValue(new Error("Too large"))],
  ["resolves false", () => setStringAsync.mockResolvedValue(false)],
])("a clipboard that %s gives Copy failed", async (_, breakClipboard) => {
  breakClipboard();
  await launch(ROWS);
  await tap("open-export", "copy-csv");
  expect(toast()).toHaveTextContent(/Copy failed.*Share CSV/);
  expect(stored()).toEqual(ROWS);
});

test("shares one dated file with a byte-order mark, which the next launch removes", async () => {
  await launch(notebook);
  await tap("open-export", "copy-csv");
  await doubleTap("share-csv");
  const uri = "file:///cache/shared-csv/releases-2027-01-06.csv";
  expect(shareAsync.mock.calls).toEqual([[uri, expect.objectContaining({ mimeType: "text/csv" })]]);
  expect(files.get(uri)).toBe(`\ufeff${clipboard()}`);
  expect(parse(clipboard()).map((record) => record.length)).toEqual(Array(41).fill(11));

  await wait(1000);
  await relaunch();
  expect(files.size).toBe(0);
});

test("a share that fails says so, and can be tried again", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No activity"));
  await launch(ROWS);
  await tap("open-export", "share-csv");
  expect(toast()).toHaveTextContent(/Could not share/);
  await wait(1000);
  await tap("share-csv");
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(stored()).toEqual(ROWS);
});

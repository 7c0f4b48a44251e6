import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";

import {
  find,
  has,
  launch,
  relaunch,
  rowIds,
  screen,
  storage,
  stored,
  swipe,
  tap,
  toast,
  type,
  wait,
} from "./app";
import { rows } from "./rows";

const clipboard = () => setStringAsync.mock.lastCall[0];

test("1. first launch", async () => {
  await launch();
  expect(screen.getByText("No releases yet. Add your first release.")).toBeVisible();
  const counts = screen.getAllByTestId(/^status-chip-/);
  expect(counts).toHaveLength(5);
  for (const chip of counts) expect(chip).toHaveAccessibleName(/ 0$/);

  await tap("open-export");
  expect(screen.getByText("Nothing to export")).toBeVisible();
  expect(find("copy-csv")).toBeDisabled();
  expect(find("share-csv")).toBeDisabled();
});

test("2. label required", async () => {
  await launch();
  await tap("add-release");
  expect(find("save")).toBeDisabled();
  await type("field-label", "  ");
  expect(find("save")).toBeDisabled();
  await type("field-label", "Spring 2.4");
  expect(find("save")).toBeEnabled();

  await tap("save");
  expect(toast()).toHaveTextContent(/Release saved/);
  expect(find(`release-row-${stored()[0].id}`)).toHaveTextContent(/Spring 2\.4.*Draft.*Medium/);
  expect(screen.getByLabelText(/^Spring 2\.4, .*checklist not started/)).toBeVisible();
  expect(stored()).toMatchObject([
    { priority: "medium", checklistState: "not_started", status: "draft" },
  ]);
});

test("3. edit persists", async () => {
  await launch();
  await tap("add-release");
  await type("field-label", "Spring 2.4");
  await tap("save");
  const [{ id }] = stored();
  await tap(`release-row-${id}`, "edit");
  await type("field-riskNote", "Login fails");
  await tap("save");

  await relaunch();
  await tap(`release-row-${id}`);
  expect(find("note-riskNote")).toHaveTextContent("Login fails");
  const [{ createdAt, updatedAt }] = stored();
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(createdAt));
});

test("4. status filter", async () => {
  await launch(rows({}, { status: "ship_risk" }, { status: "ready" }, { status: "ship_risk" }));
  await tap("status-chip-ship_risk");
  expect(rowIds()).toEqual(["r1", "r3"]);
  expect(find("status-chip-ship_risk")).toHaveAccessibleName("Ship risk 2");
});

test("5. swipe cycles status", async () => {
  await launch(rows({ status: "ready" }));
  await swipe("r0", "right");
  expect(find("row-status-r0")).toHaveTextContent(/Draft/);
  expect(stored()[0].status).toBe("draft");
});

test("6. priority sort", async () => {
  await launch(rows({ priority: "low" }, { priority: "critical" }, { priority: "high" }));
  expect(rowIds()).toEqual(["r1", "r2", "r0"]);
});

test("7. CSV escaping", async () => {
  await launch(rows({ shipNote: 'Fix "login", then ship' }, { label: "=SUM(1)" }));
  await tap("open-export", "copy-csv");
  expect(clipboard()).toContain(',"Fix ""login"", then ship",');
  expect(clipboard()).toContain("\r\n'=SUM(1),");
});

test("8. filtered export", async () => {
  await launch(rows({ status: "ready" }, {}, {}, { status: "ready" }, {}));
  await tap("status-chip-ready", "open-export", "export-scope-view", "copy-csv");
  expect(toast()).toHaveTextContent(/Copied 2 rows/);
  expect(clipboard().split("\r\n")).toHaveLength(3);
});

test("9. share dismissed", async () => {
  await launch(rows({}));
  // On both phones a dismissed sheet resolves, just as a finished share does.
  await tap("open-export", "share-csv");
  await wait(1000);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(toast()).toBeNull();
  expect(has("notice")).toBe(false);
  expect(stored()).toEqual(rows({}));
});

test("10. delete with undo", async () => {
  await launch(rows({}));
  await swipe("r0", "left");
  await tap("row-delete", "confirm-accept");
  expect(stored()).toEqual([]);

  await wait(4500);
  await tap("toast-undo");
  expect(rowIds()).toEqual(["r0"]);
  expect(stored()).toEqual(rows({}));
});

test("11. offline", async () => {
  await launch();
  await tap("add-release");
  await type("field-label", "Spring");
  await tap("save");
  await tap(`release-row-${stored()[0].id}`, "edit");
  await type("field-shipNote", "Staged");
  await tap("save", "back", "open-export", "copy-csv", "share-csv");
  await wait(1000);

  expect(clipboard()).toContain("Spring,,,,Staged,");
  expect(shareAsync).toHaveBeenCalledTimes(1);
  for (const way of [fetch, XMLHttpRequest, WebSocket]) expect(way).not.toHaveBeenCalled();
});

test("12. corrupt storage", async () => {
  await launch("{oops");
  expect(find("notice")).toHaveTextContent(/could not be read/);
  expect(rowIds()).toEqual([]);
  const backups = () => storage.keys().filter((key) => /^releases\.corrupt\.\d+$/.test(key));
  expect(backups().map((key) => storage.values.get(key))).toEqual(["{oops"]);

  await relaunch();
  expect(has("notice")).toBe(false);
  expect(backups()).toHaveLength(1);
});

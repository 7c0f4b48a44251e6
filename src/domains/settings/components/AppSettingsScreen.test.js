import { setStringAsync } from "expo-clipboard";

import { find, has, launch, relaunch, screen, storage, stored, tap, type } from "@testing/app";
import { files } from "@testing/device/files";
import { rows } from "@testing/rows";

import { version } from "../../../../package.json";

test("states the privacy promise and the version", async () => {
  await launch([], { url: "/settings" });
  expect(
    screen.getByText(/No account, no network use and no data collected.*no cloud backup/)
  ).toBeVisible();
  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

test("the default status and the delimiter are remembered and used", async () => {
  await launch();
  await tap("open-settings", "pick-defaultStatus-checked", "pick-csvDelimiter-semicolon");
  await relaunch();
  await tap("add-release");
  await type("field-label", "Spring");
  await tap("save", "open-export", "copy-csv");
  expect(setStringAsync.mock.lastCall[0]).toContain("\r\nSpring;;;;;;medium;not_started;checked;");
});

test("Delete all needs DELETE, and also removes corrupt copies, the draft and shared files", async () => {
  const [row] = rows({});
  await launch([row, "not a release"], {
    "draft.v1": [{ id: "d", releaseId: null, initial: row, values: { ...row, label: "Draft" } }],
  });
  await tap("open-export", "share-csv", "back", "open-settings", "delete-all");
  expect(files.size).toBe(1);
  await type("delete-all-input", "delete");
  expect(find("confirm-accept")).toBeDisabled();
  expect(screen.getByText("Use capital letters.")).toBeVisible();

  await type("delete-all-input", "ＤＥＬＥＴＥ ");
  await tap("confirm-accept", "back");
  expect(stored()).toEqual([]);
  expect(storage.keys()).toEqual(["releases.v1", "settings.v1"]);
  expect(files.size).toBe(0);
  expect(has("notice")).toBe(false);
});

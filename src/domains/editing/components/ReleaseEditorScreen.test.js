import { router } from "expo-router";
import { act } from "expo-router/testing-library";

import {
  doubleTap,
  find,
  fire,
  has,
  launch,
  launchLarge,
  path,
  relaunch,
  rowIds,
  screen,
  storage,
  stored,
  tap,
  toast,
  type,
  wait,
} from "@testing/app";
import { manyRows, rows } from "@testing/rows";

const hasDraft = () => storage.values.has("draft.v1");

describe("fields", () => {
  test("the label's error waits until the field was touched", async () => {
    await launch();
    await tap("add-release");
    expect(screen.queryByText("Enter a label.")).toBeNull();
    await fire(find("field-label"), "blur");
    expect(screen.getByText("Enter a label.")).toBeVisible();
  });

  test("all nine are saved, with the label trimmed and single lines kept single", async () => {
    await launch();
    await tap("add-first-release");
    await type("field-label", " Spring\n2.4 ");
    await type("field-versionNote", "2.4\r\nbeta");
    await type("field-platformNote", "iOS\nAndroid");
    for (const note of ["riskNote", "shipNote", "followUpNote"]) {
      await type(`field-${note}`, `${note}\nmore`);
    }
    await tap("pick-priority-low", "pick-checklistState-complete", "pick-status-ready", "save");
    expect(stored()).toMatchObject([
      {
        label: "Spring 2.4",
        versionNote: "2.4 beta",
        platformNote: "iOS Android",
        riskNote: "riskNote\nmore",
        shipNote: "shipNote\nmore",
        followUpNote: "followUpNote\nmore",
        priority: "low",
        checklistState: "complete",
        status: "ready",
      },
    ]);
  });

  test("a paste stops at each limit and says how much did not fit", async () => {
    await launch();
    await tap("add-release");
    for (const [name, limit] of Object.entries({
      label: 80,
      versionNote: 40,
      platformNote: 60,
      riskNote: 2000,
      shipNote: 2000,
      followUpNote: 2000,
    })) {
      await fire(find(`field-${name}`), "focus");
      await type(`field-${name}`, "a".repeat(limit + 7));
      expect(find(`field-${name}`)).toHaveDisplayValue("a".repeat(limit));
      expect(screen.getByText(`${limit} / ${limit}`)).toBeVisible();
      await fire(find(`field-${name}`), "blur");
    }
    expect(screen.getAllByText(/reached\. 7 characters did not fit\./)).toHaveLength(6);
  });

  test("79 letters and then an emoji store no half character", async () => {
    await launch();
    await tap("add-release");
    await type("field-label", "a".repeat(79));
    await type("field-label", `${"a".repeat(79)}🚀`);
    await tap("save");
    expect(stored()[0].label).toBe("a".repeat(79));
  });
});

describe("saving", () => {
  test("twice, while writes take 500 ms, gives one row, one toast and one step back", async () => {
    await launch(rows({}));
    await tap("release-row-r0", "duplicate");
    storage.writeDelay = 500;
    await doubleTap("save");
    expect(toast()).toBeNull();

    await wait(1500);
    expect(stored()).toHaveLength(2);
    expect(screen.getAllByText("Release saved")).toHaveLength(1);
    expect(path()).toBe("/release");
  });

  test("a row that the filter hides says so, and Show reveals it", async () => {
    await launch(rows({ status: "ready" }));
    await tap("status-chip-ready", "add-release");
    await type("field-label", "Spring");
    await tap("save");
    expect(toast()).toHaveTextContent(/Release saved.*The current filter hides it/);
    await tap("toast-show");
    expect(rowIds()).toHaveLength(2);
  });

  test("moves updatedAt on, even when the clock has gone back", async () => {
    await launch(rows({ updatedAt: "2030-01-01T00:00:00.000Z" }));
    await tap("release-row-r0", "edit", "save");
    expect(stored()[0].updatedAt).toBe("2030-01-01T00:00:00.001Z");
  });

  test("is refused past 20,000 rows, before any text is typed", async () => {
    await launchLarge(manyRows(20_000));
    await tap("add-release");
    expect(path()).toBe("/");
    expect(toast()).toHaveTextContent(/The notebook is full.*20,000 releases/);
  });
});

describe("leaving", () => {
  // Android's Back button and the edge swipe on iOS both reach the app as this action.
  const systemBack = async () => {
    act(() => router.back());
    await wait();
  };

  test.each([
    ["Cancel", () => tap("cancel")],
    ["the system's Back", systemBack],
  ])("by %s asks when something changed, and only then", async (_, leave) => {
    await launch();
    await doubleTap("add-release");
    await type("field-label", "Spring");
    await type("field-label", "");
    await leave();
    expect(path()).toBe("/");

    await tap("add-release", "pick-priority-high");
    await leave();
    expect(screen.getByText("Discard changes?")).toBeVisible();
    await tap("confirm-dismiss");
    expect(find("pick-priority-high")).toBeChecked();

    await leave();
    await tap("confirm-accept");
    expect(path()).toBe("/");
    expect(stored()).toBeNull();
    expect(hasDraft()).toBe(false);
  });
});

describe("a draft", () => {
  async function typeAndEnd() {
    await launch(rows({}));
    await tap("release-row-r0", "edit");
    expect(hasDraft()).toBe(false);
    await type("field-riskNote", "Half a thought");
    await relaunch();
    expect(stored()).toEqual(rows({}));
  }

  test("is offered back after the app was ended, and saves into its release", async () => {
    await typeAndEnd();
    await tap("draft-resume");
    expect(find("field-riskNote")).toHaveDisplayValue("Half a thought");
    await tap("save");
    expect(stored()).toMatchObject([{ id: "r0", riskNote: "Half a thought" }]);
    expect(hasDraft()).toBe(false);
    expect(has("draft-resume")).toBe(false);
  });

  test("can be discarded from the list", async () => {
    await typeAndEnd();
    await tap("draft-discard");
    expect(hasDraft()).toBe(false);
    expect(stored()).toEqual(rows({}));
  });

  test("whose release is gone saves as a new one", async () => {
    await typeAndEnd();
    await tap("release-row-r0", "delete", "confirm-accept", "draft-resume");
    expect(find("notice")).toHaveTextContent(/has been deleted/);
    await tap("save");
    expect(stored()).toMatchObject([{ label: "Release 0", riskNote: "Half a thought" }]);
  });

  test("keeps what changed in its release meanwhile", async () => {
    await typeAndEnd();
    await tap("row-status-r0", "pick-priority-high", "add-line-riskNote");
    await type("line-input", "New fact");
    await tap("line-save", "draft-resume", "save");
    expect(stored()).toMatchObject([
      { priority: "high", riskNote: "Half a thought\n2027-01-06: New fact" },
    ]);
  });

  test("outlives another editor", async () => {
    await typeAndEnd();
    await tap("add-release");
    await type("field-label", "Other");
    await tap("save", "draft-resume");
    expect(find("field-riskNote")).toHaveDisplayValue("Half a thought");
  });
});

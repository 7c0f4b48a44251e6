const { rows } = require("../testing/rows");

const { expect, test } = require("./support/app");

const focused = (page) => page.locator(":focus");
const title = (page, number) => page.getByLabel(new RegExp(`^Release ${number} · `));

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test("a row's title takes both swipes, selection and the tap as keys", async ({ app, page }) => {
  await app.launch(rows({}, {}));
  await title(page, 0).focus();
  await press(page, "ArrowRight");
  await expect(app.id("row-status-r0")).toContainText("Checked");

  await press(page, "Delete");
  await expect(page.getByRole("dialog", { name: "Delete 1 release?" })).toBeVisible();
  await press(page, "Escape");
  await expect(title(page, 0)).toBeFocused();

  await press(page, "x", "ArrowDown", " ");
  await expect(app.text("2 selected")).toBeVisible();
  await press(page, "Escape");
  await expect(app.id("select-start")).toBeVisible();

  await press(page, "Enter");
  await expect(app.text("2 of 2")).toBeVisible();
  await app.id("back").press("Enter");
  await expect(title(page, 1)).toBeFocused();
});

test("Tab follows the rows as they are seen, after a re-sort and past the first screen", async ({
  app,
  page,
}) => {
  await app.launch(
    rows(...Array.from({ length: 30 }, (_, at) => ({ priority: at % 3 ? "high" : "low" })))
  );
  await app.id("sort-toggle").press("Enter");
  await app.id("status-chip-ready").focus();
  for (let number = 0; number < 30; number++) {
    await press(page, "Tab");
    await expect(title(page, number)).toBeFocused();
    await expect(focused(page)).toBeInViewport();
    await press(page, "Tab");
    await expect(app.id(`row-status-r${number}`)).toBeFocused();
  }
  await press(page, "Tab");
  await expect(app.id("add-release")).toBeFocused();
  await press(page, "Shift+Tab");
  await expect(app.id("row-status-r29")).toBeFocused();
  await press(page, "Shift+Tab", "ArrowUp");
  await expect(title(page, 28)).toBeFocused();
});

test("a sheet holds the focus, shows it, and gives it back on Escape", async ({ app, page }) => {
  await app.launch(rows({}));
  await app.id("row-status-r0").press("Enter");
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeVisible();
  for (let step = 0; step < 20; step++) {
    await press(page, "Tab");
    await expect(sheet.locator(":focus-visible")).not.toHaveCSS("outline-style", "none");
  }
  await app.id("pick-priority-high").press(" ");
  await expect(page.getByRole("alert")).toContainText("Priority set to High");

  await press(page, "Escape");
  await expect(sheet).toHaveCount(0);
  await expect(app.id("row-status-r0")).toBeFocused();
});

test("Escape closes a dialog from the moment that it opens", async ({ app, page }) => {
  await app.launch(rows({}));
  await title(page, 0).focus();
  const hadOpened = await page.evaluate(async () => {
    const send = async (key) => {
      for (const type of ["keydown", "keyup"]) {
        document.activeElement.dispatchEvent(new KeyboardEvent(type, { key, bubbles: true }));
        await Promise.resolve();
      }
    };
    await send("Delete");
    const isOpen = !!document.querySelector("[data-testid=confirm-accept]");
    await send("Escape");
    return isOpen;
  });
  expect(hadOpened).toBe(true);
  await expect(app.id("confirm-accept")).toHaveCount(0);
  await expect(title(page, 0)).toBeFocused();
});

test("a step is a checkbox that the space bar ticks, and Enter adds the next", async ({
  app,
  page,
}) => {
  await app.launch(rows({ shipNote: "- [ ] Tag" }), { url: "/release?id=r0" });
  await page.getByRole("checkbox", { name: "Tag" }).press(" ");
  await expect(app.id("step-shipNote-0")).toBeChecked();
  await app.tap("add-line-shipNote", "line-kind-step");
  await page.keyboard.type("Push\nTell\n");
  await expect
    .poll(() => app.stored())
    .toMatchObject([{ shipNote: "- [x] Tag\n- [ ] Push\n- [ ] Tell" }]);
});

test("a release can be written and saved without a pointer", async ({ app, page }) => {
  await app.launch();
  await app.id("add-release").press("Enter");
  for (const [name, text] of Object.entries({
    label: "Spring",
    versionNote: "2.4",
    platformNote: "iOS",
  })) {
    await expect(app.id(`field-${name}`)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  }
  await page.keyboard.type("Login fails");
  await app.id("pick-status-ship_risk").press(" ");
  await app.id("save").press("Enter");
  await expect(app.id(/^release-row-/)).toHaveText(/Spring.*Ship risk.*2\.4 · iOS.*Login fails/);
});

const { manyRows, rows } = require("../testing/rows");

const { expect, test } = require("./support/app");

test("over 2,000 rows, Detail mounts no more of them, and Back keeps the place", async ({
  app,
  page,
}) => {
  await app.launch(manyRows(2000));
  await app.scrollListTo(50_000);
  const [offset, ids] = [await app.listOffset(), await app.rowIds()];
  await page.touchscreen.tap(60, 480);
  await app.tap("detail-next", "edit", "cancel");
  expect(await page.getByTestId(/^release-row-/).count()).toBe(ids.length);

  await app.tap("back");
  await expect.poll(() => app.rowIds()).toEqual(ids);
  expect(await app.listOffset()).toBe(offset);
  expect(offset).toBeGreaterThan(45_000);
});

test("a new filter, search, sort or grouping shows the top of its result", async ({ app }) => {
  await app.launch(manyRows(2000));
  for (const change of [
    () => app.tap("status-chip-ready"),
    () => app.id("search-input").fill("a"),
    () => app.tap("sort-toggle"),
    () => app.tap("group-toggle"),
    () => app.id("search-input").clear(),
  ]) {
    await app.scrollListTo(5000);
    expect(await app.listOffset()).toBeGreaterThan(4000);
    await change();
    await expect.poll(() => app.listOffset()).toBe(0);
  }
});

test("the current section's name stays in sight, and folds it", async ({ app }) => {
  await app.launch(manyRows(400), { "settings.v1": { isGrouped: true } });
  await app.scrollListTo(5000);
  const pinned = app.id("group-header-ship_risk").last();
  await expect(pinned).toBeInViewport();
  await pinned.tap();
  await expect(app.id("group-header-ship_risk")).toHaveAttribute("aria-expanded", "false");
  await expect(app.id("group-header-needs_details")).toBeInViewport();
});

test("after scrolling, a swipe reaches the row under the finger", async ({ app }) => {
  await app.launch(rows(...Array(200).fill({})));
  await app.scrollListTo(5000);
  const id = (await app.rowIds())[4];
  await app.drag(app.row({ id }), { right: 160 });
  await app.drag(app.row({ id }), { right: 160 });
  await expect
    .poll(async () => (await app.stored()).filter((row) => row.status !== "draft"))
    .toMatchObject([{ id, status: "needs_details" }]);
});

test("a swipe with a mouse does not also open the row", async ({ app, page }) => {
  await app.launch(rows({}));
  const { x, y } = await app.id("release-row-r0").boundingBox();
  await page.mouse.move(x + 60, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 50, { steps: 10 });
  await page.mouse.up();
  await expect(app.id("toast")).toContainText("Checked");
  await expect(page).toHaveURL("/");
});

test("a long press selects, and a drag up scrolls", async ({ app }) => {
  await app.launch(rows(...Array(30).fill({})));
  await app.drag(app.id("release-row-r3"), { down: -200 });
  expect(await app.listOffset()).toBeGreaterThan(100);
  await app.drag(app.id("release-row-r4"));
  await expect(app.text("1 selected")).toBeVisible();
});

test("the second half of a double tap misses what has appeared under the finger", async ({
  app,
  page,
}) => {
  await app.launch(rows({}));
  await app.tap("release-row-r0");
  const { x, y } = await app.id("back").boundingBox();
  // Back lies where the list has Settings.
  await page.mouse.dblclick(x + 20, y + 20, { delay: 40 });
  await page.waitForTimeout(500);
  await expect(page).toHaveURL("/");
});

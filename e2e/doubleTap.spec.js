const { rows } = require("../testing/rows");

const { expect, test } = require("./support/app");

const ROWS = rows(...Array(20).fill({}));

async function doubleTap({ page }, target, across = 0.5) {
  await page.waitForTimeout(500);
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.dblclick(x + width * across, y + height / 2, { delay: 40 });
  await page.waitForTimeout(500);
}

for (const [name, taps, target] of [
  ["Back, which lies over Settings", ["release-row-r0"], "back"],
  ["a status in the quick sheet", ["row-status-r0"], "pick-status-checked"],
  ["the backdrop", ["row-status-r0"], "backdrop"],
  ["a toast's Undo", ["row-status-r0", "pick-status-checked"], "toast-undo"],
  ["a dialog's Delete", ["select-start", "release-row-r0", "bulk-delete"], "confirm-accept"],
  ["Clear filters", ["status-chip-ready"], "clear-filters"],
]) {
  test(`a double tap on ${name} leaves the list beneath alone`, async ({ app, page }) => {
    await app.launch(ROWS);
    await app.tap(...taps);
    await doubleTap(app, app.id(target));
    await expect(app.id(target)).toHaveCount(0);
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(page).toHaveURL("/");
  });
}

test("a double tap on a notice's Dismiss does not reach the chips", async ({ app }) => {
  await app.launch([...ROWS, 5]);
  await doubleTap(app, app.text("Dismiss"));
  await expect(app.text("20 releases")).toBeVisible();
});

test("a double tap on Add line does not move the walk", async ({ app }) => {
  await app.launch(ROWS);
  await app.tap("release-row-r1", "add-line-riskNote");
  await app.type("line-input", "Login fails");
  await doubleTap(app, app.id("line-save"), 0.95);
  await expect(app.text("2 of 20")).toBeVisible();
  await expect(app.id("note-riskNote")).toContainText("Login fails");
});

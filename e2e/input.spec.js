const { rows } = require("../testing/rows");

const { expect, test } = require("./support/app");

const EDITOR = { url: "/editor?release=r0" };

const placeCaret = (field, at) =>
  field.evaluate((input, index) => {
    input.focus();
    input.setSelectionRange(index, index);
  }, at);

/** Starts or replaces a composition, as an input method does. */
async function compose(page, text) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Input.imeSetComposition", {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
  return devtools;
}

test("a paste that does not fit leaves the old text whole, and the field says so", async ({
  app,
  page,
}) => {
  const riskNote = "2027-01-05: old line".padEnd(1980, ".");
  await app.launch(rows({ riskNote }), EDITOR);
  await placeCaret(app.id("field-riskNote"), 0);
  await page.keyboard.insertText("2027-01-06: new finding about login\n");
  await expect(app.id("field-riskNote")).toHaveValue(`2027-01-06: new find${riskNote}`);
  await expect(page.getByRole("alert")).toContainText("Anything past it was left out");
});

test("a key in a full field does not move the caret", async ({ app, page }) => {
  await app.launch(rows({ versionNote: "12345".padEnd(40, "v") }), EDITOR);
  await placeCaret(app.id("field-versionNote"), 5);
  await page.keyboard.press("a");
  await page.keyboard.press("Backspace");
  await expect(app.id("field-versionNote")).toHaveValue("1234".padEnd(39, "v"));
});

test("a composition may run past the limit until it is converted", async ({ app, page }) => {
  const versionNote = "v".repeat(36);
  await app.launch(rows({ versionNote }), EDITOR);
  await placeCaret(app.id("field-versionNote"), 36);
  await compose(page, "ceshiban");
  await page.keyboard.insertText("测试版");
  await expect(app.id("field-versionNote")).toHaveValue(`${versionNote}测试版`);
});

test("the Escape that cancels a composition leaves Add open", async ({ app, page }) => {
  await app.launch(rows({}));
  await app.tap("row-status-r0", "add-line-riskNote");
  const devtools = await compose(page, "ceshi");
  await devtools.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Process",
    windowsVirtualKeyCode: 229,
  });
  await compose(page, "");
  await page.keyboard.up("Escape");
  await expect(app.id("line-input")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(app.id("line-input")).toHaveCount(0);
});

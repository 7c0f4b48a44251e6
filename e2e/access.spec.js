const axe = require("axe-core");

const { expect, test } = require("./support/app");
const { doubleText, SCENES, stage } = require("./support/scenes");

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function violations(page) {
  const results = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG_22_AA);
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`)
  );
}

/** Text that runs out of its own box or off the side of the screen. An ellipsis is on purpose. */
function clippedText() {
  return [...document.querySelectorAll("[dir=auto]:not(input, textarea, [aria-hidden] *)")]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter((text) => getComputedStyle(text).webkitLineClamp === "none")
    .filter((text) => getComputedStyle(text).textOverflow !== "ellipsis")
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => text.textContent);
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} meets WCAG 2.2 AA in both themes, and clips no text at 200%`, async ({
    app,
    page,
  }) => {
    await stage(app, scene);
    await page.evaluate(axe.source);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      expect(await violations(page)).toEqual([]);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    await doubleText(page);
    expect(await page.evaluate(clippedText)).toEqual([]);
  });
}

for (const name of ["list", "bulk-sheet", "editor"]) {
  test(`${name} keeps the words of its title whole on a phone zoomed to 200%`, async ({
    app,
    page,
  }) => {
    await stage(app, SCENES[name]);
    await page.setViewportSize({ width: 206, height: 420 });
    const linesOfLastWord = ({ firstChild: text }) => {
      const range = new Range();
      range.setStart(text, text.data.lastIndexOf(" ") + 1);
      range.setEnd(text, text.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size;
    };
    const title = page.locator("[role=heading]").filter({ visible: true }).first();
    await expect.poll(() => title.evaluate(linesOfLastWord)).toBe(1);
  });
}

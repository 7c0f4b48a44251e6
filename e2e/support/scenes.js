const { notebook } = require("../../testing/rows");
const { SCENES } = require("../../testing/scenes");

/** The scenes that a browser can reach. */
exports.SCENES = Object.fromEntries(Object.entries(SCENES).filter(([, scene]) => !scene.jestOnly));

exports.stage = async (app, { releases = notebook, stored, url, reach }) => {
  await app.launch(releases, { url, ...stored });
  await reach?.(app);
  // Long enough for a sheet to rise, a row to settle and a toast to follow its write.
  await app.page.waitForTimeout(500);
};

/** Doubles every text size but the icons', as a phone's largest text setting does. */
exports.doubleText = async (page) => {
  await page.evaluate(() => {
    const sizes = [...document.querySelectorAll("[dir=auto], [dir=auto] *")]
      .map((element) => [element, getComputedStyle(element)])
      .filter(([, { fontFamily }]) => !fontFamily.includes("ionicons"))
      .map(([element, { fontSize, lineHeight }]) => [element, fontSize, lineHeight]);
    for (const [{ style }, fontSize, lineHeight] of sizes) {
      style.fontSize = `calc(2 * ${fontSize})`;
      style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
  await page.waitForTimeout(500);
};

// Renders the app's icons from assets/mark.svg.
const { readFileSync } = require("node:fs");

const { chromium } = require("@playwright/test");

const { backgroundColor } = require("../app.json").expo.android.adaptiveIcon;
const { launchOptions } = require("../e2e/support/chromium");

const ICONS = [
  { name: "icon", size: 1024, mark: "76%", ground: backgroundColor, corner: 0 },
  // Android may mask all but a circle of 66 in 108.
  { name: "icon-foreground", size: 1024, mark: "52%", ground: "none", corner: 0 },
  { name: "badge", size: 512, mark: "78%", ground: backgroundColor, corner: "22%" },
];

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, mark, ground, corner } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">
      <div style="display: grid; place-items: center; height: 100vh; background: ${ground}; border-radius: ${corner}">
        <div style="width: ${mark}; line-height: 0">${readFileSync("assets/mark.svg", "utf8")}</div>
      </div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

main();

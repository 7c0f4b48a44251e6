const { existsSync } = require("node:fs");
const path = require("node:path");

const onPath = process.env.PATH.split(path.delimiter)
  .map((folder) => path.join(folder, "chromium"))
  .find(existsSync);

/** The system's Chromium where there is one, and otherwise the one that Playwright installs. */
exports.launchOptions = {
  executablePath: onPath,
  args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
};

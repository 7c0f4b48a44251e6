// Draws the layout test's scenes into layouts/. `npm run layouts -- list detail` draws only those.
const { spawnSync } = require("node:child_process");
const { mkdirSync, readdirSync, rmSync } = require("node:fs");
const path = require("node:path");
const { pathToFileURL } = require("node:url");

const { chromium } = require("@playwright/test");

const { launchOptions } = require("../e2e/support/chromium");
const { SCENES } = require("../testing/scenes");

const FOLDER = path.resolve("layouts");
/** One with ordinary text and one with the longest. */
const PAGES_PER_SCENE = 2;

/** Runs the layout test, which writes a scene's page whether or not it finds faults. */
function writePages(names) {
  const jest = [require.resolve("jest/bin/jest"), "layout/scenes", "--maxWorkers=2"];
  const { stderr } = spawnSync(process.execPath, [...jest, "-t", `^(${names.join("|")}) fits`], {
    env: { ...process.env, LAYOUT_PAGES: FOLDER },
    maxBuffer: Infinity,
  });
  const pages = readdirSync(FOLDER).map((name) => path.join(FOLDER, name));
  if (pages.length < PAGES_PER_SCENE * names.length) {
    console.error(`${stderr}\nSome scenes could not be laid out.`);
    process.exitCode = 1;
  }
  return pages;
}

async function main(picked) {
  const all = Object.keys(SCENES);
  const unknown = picked.find((name) => !all.includes(name));
  if (unknown) throw new Error(`There is no scene "${unknown}". Pick from: ${all.join(", ")}`);

  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  const files = writePages(picked.length > 0 ? picked : all);

  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const file of files) {
    const picture = file.replace(/html$/, "png");
    await page.goto(pathToFileURL(file).href);
    await page.screenshot({ path: picture, fullPage: true });
    rmSync(file);
    console.log(path.relative(".", picture));
  }
  await browser.close();
}

main(process.argv.slice(2));

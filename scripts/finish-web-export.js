const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

// Browsers ask for a linked icon again each time the address changes, so it goes into the page.
const icon = `data:image/x-icon;base64,${readFileSync("dist/favicon.ico", "base64")}`;
const page = readFileSync("dist/index.html", "utf8").replace("/favicon.ico", icon);

// Each route gets a copy of the page, so that a reload works on a server with no rewrite rules.
const routes = readdirSync("app")
  .map((file) => path.parse(file).name)
  .filter((name) => /^[a-z]/.test(name) && name !== "index");

for (const folder of ["dist", ...routes.map((route) => `dist/${route}`)]) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/index.html`, page);
}
writeFileSync("dist/404.html", page);

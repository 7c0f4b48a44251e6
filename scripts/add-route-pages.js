// Gives each route a copy of the page, so that a reload works on a server with no rewrite rules.
const { cpSync, readdirSync } = require("node:fs");
const path = require("node:path");

const routes = readdirSync("app")
  .map((file) => path.parse(file).name)
  .filter((name) => /^[a-z]/.test(name) && name !== "index");

for (const route of routes) cpSync("dist/index.html", `dist/${route}/index.html`);
cpSync("dist/index.html", "dist/404.html");

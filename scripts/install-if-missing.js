const { execSync } = require("node:child_process");
const { existsSync } = require("node:fs");

// npm writes this file last, so an install that was cut short is run again.
if (!existsSync("node_modules/.package-lock.json")) {
  // A packed tarball has no lockfile.
  const command = existsSync("package-lock.json") ? "ci" : "install";
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: "inherit" });
}

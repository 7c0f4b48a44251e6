const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const ROOT = path.join(__dirname, "..");
const MODULES = path.join(ROOT, "node_modules");
let project;

const read = (...parts) => fs.readFileSync(path.resolve(project, ...parts), "utf8");
const permissionsIn = (xml) =>
  [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name);

// Generating the native projects needs neither the network nor a phone SDK.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(MODULES, path.join(project, "node_modules"), "junction");
  const command = [path.join(ROOT, "scripts/expo.js"), "prebuild", project, "--no-install"];
  execFileSync(process.execPath, command, { stdio: "pipe" });
});

afterAll(() => fs.rmSync(project, { recursive: true }));

describe("Android", () => {
  const MANIFEST = "android/app/src/main/AndroidManifest.xml";

  test("a release build removes every permission that the app or a library declares", () => {
    const libraries = fs
      .readdirSync(MODULES)
      .flatMap((name) =>
        name.startsWith("@")
          ? fs.readdirSync(path.join(MODULES, name)).map((inner) => `${name}/${inner}`)
          : name
      )
      .map((name) => path.join(MODULES, name, "android/src/main/AndroidManifest.xml"))
      .filter((file) => fs.existsSync(file));
    expect(libraries.length).toBeGreaterThan(10);

    const declared = new Set([MANIFEST, ...libraries].flatMap((file) => permissionsIn(read(file))));
    const release = read("android/app/src/release/AndroidManifest.xml");
    expect(permissionsIn(release).sort()).toEqual([...declared].sort());
    expect(release.match(/tools:node="remove"/g)).toHaveLength(declared.size);
  });

  test("there is no cloud backup and no updates service", () => {
    expect(read(MANIFEST)).toContain('android:allowBackup="false"');
    expect(read(MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(fs.existsSync(path.join(MODULES, "expo-updates"))).toBe(false);
  });

  test("the database may grow to 256 MB, and a failed open does not delete it", () => {
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
    const supplier = read(
      MODULES,
      "@react-native-async-storage/async-storage/android/src/main/java",
      "com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java"
    );
    const [opening] = /boolean ensureDatabase\(\)[^]*?\n {2}\}/.exec(supplier);
    expect(opening).not.toContain("deleteDatabase(");
  });
});

describe("iOS", () => {
  const APP = "ios/ManualReleaseChecklist";

  test("asks for nothing, and leaves the notebook out of backups and file sharing", () => {
    const info = read(APP, "Info.plist");
    expect(info).toContain("Manual Release Checklist");
    expect(info).not.toMatch(/UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
    expect(info).not.toContain("RCTAsyncStorageExcludeFromBackup");
    expect(read(APP, "ManualReleaseChecklist.entitlements")).not.toContain("<key>");
  });

  test("has the scene manifest without which a build by Xcode 27 crashes at launch", () => {
    expect(read(APP, "Info.plist")).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName/
    );
  });

  test("has no updates service", () => {
    expect(read(APP, "Supporting/Expo.plist")).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});

import { Platform, TextInput } from "react-native";

import { launch, relaunch, storage, swipe, tap, type, wait } from "../app";
import { notebook } from "../rows";

import { layOut } from "./boxes";
import { faultsIn } from "./faults";
import { longest } from "./longest";
import { setWindow, SIZES } from "./sizes";

/** The phones share a layout engine, so each takes one kind of text and half of the time. */
export const TEXT = Platform.select({ ios: "ordinary", android: "longest" });

/** Long enough for a row to settle and a toast to follow its write. */
const SETTLE_MS = 500;

async function crash() {
  const render = jest.spyOn(TextInput.prototype, "render").mockImplementation(() => {
    throw new Error("A fault");
  });
  await console.error.withImplementation(() => {}, relaunch);
  render.mockRestore();
}

const driver = {
  tap,
  type,
  swipe,
  crash,
  failWrites: () => storage.failWrites(),
  failReads: () => (storage.readsFail = true),
};

async function stage({ releases = notebook, stored, url, prepare, reach }) {
  const data = TEXT === "longest" ? longest({ releases, stored }) : { releases, stored };
  setWindow({ width: 390, height: 844, fontScale: 1 });
  await prepare?.(driver);
  await launch(data.releases, { url, ...data.stored });
  await reach?.(driver);
  await wait(SETTLE_MS);
}

/** Reaches a scene and lays it out at every size. Returns `{ size, roots, faults }` for each. */
export async function survey(scene) {
  await stage(scene);
  const layouts = [];
  for (const size of SIZES) {
    const roots = await layOut(size);
    layouts.push({ size, roots, faults: roots.flatMap(faultsIn) });
  }
  return layouts;
}

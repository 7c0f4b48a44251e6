import { act } from "expo-router/testing-library";
import * as fc from "fast-check";

import { deviceBackend } from "@/services/storage/backend";
import { NotebookStorage } from "@/services/storage/NotebookStorage";
import { getState } from "@/store/state";

import { launchLarge, relaunch, storage, wait } from "./app";
import { anyChange, perform, reports } from "./changes";
import { manyRows } from "./rows";

// Three pages on Android.
const ROWS = manyRows(130, { shipNote: "s".repeat(2000), followUpNote: "f".repeat(2000) });
const CHANGES = [
  // These two shrink the notebook to one page and grow it again, whatever the seed.
  { kind: "delete", stretch: { from: 10, size: 70 } },
  { kind: "undo", slot: "deletion" },
  ...fc.sample(anyChange, 8),
];

const textOf = ({ releases }) => JSON.stringify(releases);

async function reopened() {
  const { notebook, damage, lock } = await new NotebookStorage(deviceBackend, () => "").open();
  expect({ damage, lock }).toEqual({ damage: null, lock: null });
  return textOf(notebook);
}

/** Runs the changes with `fault` at one step of their writes. Returns false if there is no such step. */
async function runWithFault(faultyStep, fault) {
  let step = 0;
  storage.beforeWrite = () => (step++ === faultyStep ? fault() : undefined);

  // The last state that was reported as saved, and every state since.
  let allowed = [textOf(getState())];
  for (const change of CHANGES) {
    const earlier = reports();
    act(() => perform(change));
    await wait();
    const now = textOf(getState());
    allowed = reports().some((toast) => !earlier.includes(toast)) ? [now] : [...allowed, now];
    expect(allowed.includes(await reopened())).toBe(true);
  }
  await relaunch();
  expect(allowed.includes(textOf(getState()))).toBe(true);
  return step > faultyStep;
}

test.each([
  ["the app ends", () => "end"],
  [
    "a write fails",
    () => {
      throw new Error("The disk is full");
    },
  ],
])("if %s at any step, whole changes reopen, with all that were reported", async (_, fault) => {
  await launchLarge(ROWS);
  const start = storage.values;
  let steps = 0;
  while (await runWithFault(steps, fault)) {
    steps++;
    storage.reset(Object.fromEntries(start));
    await relaunch();
  }
  expect(steps).toBeGreaterThan(5);
});

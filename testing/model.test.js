import * as fc from "fast-check";

import { openNotebook } from "@/store/persistence";
import { getState } from "@/store/state";

import { anyChange, idsIn, perform } from "./changes";
import { storage } from "./device/storage";
import { rows } from "./rows";

/** The notebook as a plain array, and the array that Undo would bring back. */
function modelAfter({ list, earlier }, change) {
  const ids = change.stretch ? idsIn(list, change.stretch) : [];
  const time = new Date().toISOString();
  const revise = (targets, fields) =>
    list.map((row) => (targets.includes(row.id) ? { ...row, ...fields, updatedAt: time } : row));

  switch (change.kind) {
    case "add": {
      const { id, riskNote } = change;
      const fields = { id, riskNote, label: "New", versionNote: "", platformNote: "" };
      return { list: [...list, ...rows({ ...fields, createdAt: time, updatedAt: time })] };
    }
    case "edit":
      return ids[0] ? { list: revise([ids[0]], { riskNote: change.riskNote }) } : { list, earlier };
    case "choose": {
      const { field, value } = change.choice;
      const targets = ids.filter((id) => list.find((row) => row.id === id)[field] !== value);
      return targets[0]
        ? { list: revise(targets, { [field]: value }), earlier: list }
        : { list, earlier };
    }
    case "delete":
      return ids[0]
        ? { list: list.filter(({ id }) => !ids.includes(id)), earlier: list }
        : { list, earlier };
    default:
      return { list: earlier ?? list };
  }
}

test("any run of changes agrees with a simple model, in memory and after a relaunch", async () => {
  const runs = fc
    .array(anyChange, { maxLength: 25, size: "max" })
    .map((changes) => changes.map((change, at) => ({ ...change, id: `new-${at}` })));
  await fc.assert(
    fc.asyncProperty(runs, async (changes) => {
      let model = { list: rows({}, {}, {}, {}, {}, {}) };
      storage.reset({ "releases.v1": JSON.stringify(model.list) });
      await openNotebook();

      for (const change of changes) {
        model = modelAfter(model, change);
        perform(change);
        expect(getState().releases).toEqual(model.list);
        await jest.advanceTimersByTimeAsync(50);
      }
      await openNotebook();
      expect(getState()).toMatchObject({ releases: model.list, unsaved: [], damage: null });
    }),
    { numRuns: 60 }
  );
});

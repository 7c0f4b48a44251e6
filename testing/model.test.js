import * as fc from "fast-check";

import { openNotebook } from "@/store/persistence";
import { getState } from "@/store/state";

import { anyChange, idsIn, perform } from "./changes";
import { storage } from "./device/storage";
import { rows } from "./rows";

const byId = (list) => Object.fromEntries(list.map((row) => [row.id, row]));

/** The notebook as a plain array, and the rows that each offer of Undo would bring back. */
function modelAfter(model, change) {
  const { list, deletion } = model;
  const ids = change.stretch ? idsIn(list, change.stretch) : [];
  const time = new Date().toISOString();
  const revise = (targets, fields) =>
    list.map((row) => (targets.includes(row.id) ? { ...row, ...fields, updatedAt: time } : row));

  switch (change.kind) {
    case "add": {
      const { id, riskNote } = change;
      const fields = { id, riskNote, label: "New", versionNote: "", platformNote: "" };
      return {
        deletion,
        list: [...list, ...rows({ ...fields, createdAt: time, updatedAt: time })],
      };
    }
    case "edit":
      return ids[0] ? { deletion, list: revise([ids[0]], { riskNote: change.riskNote }) } : model;
    case "choose": {
      const { field, value } = change.choice;
      const latest = list.filter((row) => ids.includes(row.id) && row[field] !== value);
      const targets = latest.map((row) => row.id);
      return targets[0] ? { deletion, latest, list: revise(targets, { [field]: value }) } : model;
    }
    case "delete": {
      const gone = list.filter(({ id }) => ids.includes(id));
      return gone[0] ? { deletion: gone, list: list.filter((row) => !gone.includes(row)) } : model;
    }
    default: {
      const restored = model[change.slot];
      if (!restored) return model;
      return {
        deletion,
        [change.slot]: undefined,
        list: Object.values(byId([...list, ...restored])),
      };
    }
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
        expect(getState().releases).toHaveLength(model.list.length);
        expect(byId(getState().releases)).toEqual(byId(model.list));
        // The next change picks its rows by their stored order, which the model does not follow.
        model = { ...model, list: getState().releases };
        await jest.advanceTimersByTimeAsync(50);
      }
      await openNotebook();
      expect(getState()).toMatchObject({ releases: model.list, unsaved: [], damage: null });
    }),
    { numRuns: 60 }
  );
});

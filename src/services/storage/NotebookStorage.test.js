import notebook from "../../../testing/fixtures/notebook.json";

import { NotebookStorage } from "./NotebookStorage";

/** Like Android: a value over 2 MB saves, and then cannot be read. */
function androidBackend(entries = {}) {
  const map = new Map(Object.entries(entries));
  const values = {
    getAllKeys: async () => [...map.keys()],
    getItem: async (key) => {
      if (Buffer.byteLength(map.get(key) ?? "") > 2 ** 21) throw new Error("Row too big");
      return map.get(key) ?? null;
    },
    multiSet: jest.fn(async (pairs) => pairs.forEach((pair) => map.set(...pair))),
    multiRemove: async (keys) => keys.forEach((key) => map.delete(key)),
  };
  return { map, values, valueLimit: 300_000, isShared: false };
}

async function open(backend) {
  const storage = new NotebookStorage(backend, () => "new-id");
  return { storage, ...(await storage.open()) };
}

const full = "星".repeat(2000);

test.each([
  [2000, { riskNote: full, shipNote: full, followUpNote: full }],
  [20_000, {}],
])("%i rows reopen identical, and a status change writes one page", async (length, notes) => {
  const backend = androidBackend();
  const { storage, notebook: empty } = await open(backend);
  const rows = Array.from({ length }, (_, at) => ({ ...notebook[1], ...notes, id: `${at}` }));
  await storage.write({ ...empty, releases: rows });
  const releases = rows.with(7, { ...rows[7], status: "needs_details" });
  await storage.write({ ...empty, releases });

  expect(backend.values.multiSet.mock.lastCall[0].map(([key]) => key)).toEqual([
    "releases.v1",
    "releases.v1.count",
  ]);
  expect(JSON.stringify((await open(backend)).notebook.releases) === JSON.stringify(releases)).toBe(
    true
  );

  await storage.write({ ...empty, releases: notebook });
  expect([...backend.map.keys()].sort()).toEqual(["releases.v1", "settings.v1"]);
});

test.each([
  ["null", 0],
  ["{}", 0],
  ['[{"id":', 0],
  [JSON.stringify([notebook[0], 5]), 1],
])("damaged value %# is copied before it is replaced", async (raw, keptRows) => {
  const backend = androidBackend({ "releases.v1": raw });
  const { storage, notebook: read, damage } = await open(backend);
  expect(damage).toEqual({ rawText: raw, keptRows });

  backend.values.multiSet.mockRejectedValueOnce(new Error("Full"));
  await expect(storage.write(read)).rejects.toThrow("Full");
  expect(backend.map.get("releases.v1")).toBe(raw);

  await storage.write(read);
  expect(
    [...backend.map].filter(([key]) => key.includes("corrupt")).map(([, text]) => text)
  ).toEqual([raw]);
  expect((await open(backend)).damage).toBeNull();
});

test.each([
  ["unreadable", { "releases.v1": "x".repeat(3e6) }],
  ["newerVersion", { "settings.v1": '{"schemaVersion":2}' }],
])("%s data is never overwritten", async (lock, entries) => {
  const backend = androidBackend(entries);
  const opened = await open(backend);
  expect(opened.lock).toBe(lock);
  await expect(opened.storage.write({ ...opened.notebook, releases: notebook })).rejects.toThrow();
  expect(backend.values.multiSet).not.toHaveBeenCalled();
});

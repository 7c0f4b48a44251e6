const fc = require("fast-check");

const { manyRows } = require("../testing/rows");

const { expect, test } = require("./support/app");
const { expectTrueList, PRIORITIES, STATUSES } = require("./support/listModel");

// `SEED=7 STEPS=1000 npm run test:e2e -- random` runs it long.
const STEPS = Number(process.env.STEPS ?? 50);
const SEED = Number(process.env.SEED ?? 1);

// A click on the element itself neither scrolls the list nor meets a toast in the way.
const press = (target) => target.dispatchEvent("click");

/** Each may be taken at any time. `pick` chooses from a list, and `rows` are whole in sight. */
const MOVES = {
  async scroll({ app, pick }) {
    await app
      .id("release-list")
      .evaluate((list, by) => (list.scrollTop += by), pick([-2500, -300, 170, 900, 4000]));
  },
  async chip({ app, pick, filter }) {
    const status = pick([...STATUSES, ...filter.chips, ...filter.chips]);
    if (!filter.chips.delete(status)) filter.chips.add(status);
    await app.tap(`status-chip-${status}`);
  },
  async search({ app, pick, filter }) {
    filter.query = filter.query ? "" : pick(["android", "tally", "web", "zzz"]);
    await app.id("search-input").clear();
    await app.page.keyboard.type(filter.query);
  },
  arrange: ({ app, pick }) => app.tap(pick(["group-toggle", "sort-toggle"])),
  async fold({ app, pick, filter, inSight, pinned }) {
    const header = pinned ?? pick(inSight.filter(({ count }) => count));
    if (header && !filter.query) await press(app.id(`group-header-${header.id}`).last());
  },
};

/** These must also keep the list's place. */
const CHANGES = {
  async swipe({ app, rows: [row] }) {
    if (!row) return;
    await app.dragFrom(100, row.y, { right: 160 });
    await app.page.waitForTimeout(1700);
  },
  async quickChange({ app, pick, rows }) {
    if (!rows[0]) return;
    await app.id(`row-status-${pick(rows).id}`).press("Enter");
    await app.tap(`pick-status-${pick(STATUSES)}`);
  },
  async bulkChange({ app, pick, rows }) {
    if (!rows[0]) return;
    await app.tap("select-start");
    for (const row of new Set([pick(rows), pick(rows), pick(rows)])) await press(app.row(row));
    await app.tap(
      ...pick([
        ["bulk-status", `pick-status-${pick(STATUSES)}`],
        ["bulk-priority", `pick-priority-${pick(PRIORITIES)}`],
      ])
    );
  },
  async walk({ app, pick, rows }) {
    if (!rows[0]) return;
    await press(app.row(pick(rows)));
    for (let left = pick([1, 3, 9]); left > 0; left--) {
      await app.tap(`pick-status-${pick(STATUSES)}`);
      for (const next of await app.id("detail-next").all()) await press(next);
    }
    await app.tap("back");
  },
  async rotate({ app: { page } }) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: height, height: width });
  },
  undo: ({ app }) => app.id("toast-undo").evaluateAll(([undo]) => undo?.click()),
};

test("whatever is done to a scrolled list, what is in sight agrees with storage", async ({
  app,
  page,
}) => {
  test.setTimeout(30_000 + STEPS * 5000);
  const numbers = fc.sample(fc.nat(), { seed: SEED, numRuns: STEPS * 20, unbiased: true });
  const pick = (list) => list[numbers.pop() % list.length];
  const filter = { chips: new Set(), query: "" };
  await app.launch(manyRows(200), { "settings.v1": { isGrouped: true } });
  await expect(app.id("group-header-ship_risk")).toBeVisible();
  let list = await expectTrueList(app, filter);

  for (let step = 0; step < STEPS; step++) {
    const name = pick(["scroll", "scroll", "undo", ...Object.keys({ ...MOVES, ...CHANGES })]);
    const rows = list.inSight.filter(({ count, isWhole }) => isWhole && !count);
    await test.step(`${step}: ${name}`, async () => {
      await (MOVES[name] ?? CHANGES[name])({ ...list, app, pick, filter, rows });
      await page.waitForTimeout(250);
      await expect(async () => {
        list = await expectTrueList(app, filter);
        const kept = rows.find((row) =>
          list.entries.some(({ id, updatedAt }) => id === row.id && updatedAt === row.updatedAt)
        );
        if (name in CHANGES && kept) expect(list.inSight.map(({ id }) => id)).toContain(kept.id);
      }).toPass({ timeout: 3000 });
    });
  }
});

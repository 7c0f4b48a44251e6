/** Long work that pauses often, so that a screen can answer. It yields the share done, 0 to 1. */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` as the part of a longer one that lies between two shares. */
export function* between<Result>(from: number, to: number, task: Task<Result>): Task<Result> {
  for (let next = task.next(); ; next = task.next()) {
    if (next.done) return next.value;
    yield from + (to - from) * next.value;
  }
}

const ITEMS_PER_PAUSE = 100;

export function* visitEach<Item>(items: readonly Item[], visit: (item: Item) => void): Task<void> {
  for (let at = 0; at < items.length; at += ITEMS_PER_PAUSE) {
    items.slice(at, at + ITEMS_PER_PAUSE).forEach(visit);
    yield at / items.length;
  }
}

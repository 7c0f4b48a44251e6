import type { Damage, Notebook, WriteLock } from "@/core/notebook/notebook";
import { SCHEMA_VERSION } from "@/core/notebook/settings";
import type { Release } from "@/core/release/release";

import type { StorageBackend } from "./backend";
import { keepCorruptCopy, removeCorruptCopies } from "./corruptCopies";
import { decodeNotebook } from "./decode";
import {
  UNSAVED_KEY,
  PAGE_COUNT_KEY,
  pageIndexOf,
  partKey,
  RELEASES_KEY,
  SETTINGS_KEY,
} from "./keys";
import { paginate, type Page } from "./pages";

interface Reading {
  notebook: Notebook;
  lock: WriteLock | null;
  damage: Damage | null;
  /** Whether reading changed something that should be written back. */
  needsWrite: boolean;
}

const FIXED_KEYS = [RELEASES_KEY, PAGE_COUNT_KEY, SETTINGS_KEY, UNSAVED_KEY];

/** Reads and writes the notebook. It remembers what is stored, and takes one call at a time. */
export class NotebookStorage {
  private stored: Notebook;
  private pages: Page[] | null = [];
  private pageCount = 0;
  private hasSettings = false;
  private lock: WriteLock | null = null;
  /** Damaged text that must be copied before anything overwrites it. */
  private uncopied: string | null = null;
  private shouldRemoveCopies = false;
  /** In a shared store, the texts last seen, by which another tab's writes are noticed. */
  private seen = new Map<string, string>();

  constructor(
    private readonly backend: StorageBackend,
    private readonly newId: () => string
  ) {
    this.stored = decodeNotebook(new Map(), newId).notebook;
  }

  async open(): Promise<Reading> {
    try {
      return this.accept(await this.readTexts());
    } catch {
      // On iOS a second read answers null, which would pass for an empty notebook.
      this.lock = "unreadable";
      return { notebook: this.stored, lock: this.lock, damage: null, needsWrite: false };
    }
  }

  /** What another tab has stored since this one last read or wrote, and what it was before. */
  async readOutsideChange(): Promise<(Reading & { base: Notebook }) | null> {
    if (!this.backend.isShared || this.lock) return null;
    const texts = await this.readTexts();
    const isSame =
      texts.size === this.seen.size &&
      [...texts].every(([key, text]) => this.seen.get(key) === text);
    return isSame ? null : { base: this.stored, ...this.accept(texts) };
  }

  /** Makes the next write remove every corrupt copy, and make no new one. */
  forgetDamage(): void {
    this.uncopied = null;
    this.shouldRemoveCopies = true;
  }

  /** Writes the parts that changed. Drafts go last, so one is removed only after its row is safe. */
  async write({ releases, settings, unsaved }: Notebook): Promise<void> {
    if (this.lock) throw new Error(`The notebook is locked: ${this.lock}`);

    if (this.uncopied !== null) {
      await keepCorruptCopy(this.backend, this.uncopied);
      this.uncopied = null;
    }
    if (this.shouldRemoveCopies) {
      await removeCorruptCopies(this.backend);
      this.shouldRemoveCopies = false;
    }
    if (releases !== this.stored.releases || !this.pages) await this.writeReleases(releases);
    if (this.pages) await this.removePagesFrom(this.pages.length);
    if (settings !== this.stored.settings || !this.hasSettings) {
      await this.set([[SETTINGS_KEY, JSON.stringify(settings)]]);
      this.stored = { ...this.stored, settings };
      this.hasSettings = true;
    }
    if (unsaved !== this.stored.unsaved) {
      if (unsaved.length > 0) await this.set([[UNSAVED_KEY, JSON.stringify(unsaved)]]);
      else await this.remove([UNSAVED_KEY]);
      this.stored = { ...this.stored, unsaved };
    }
  }

  private async writeReleases(releases: readonly Release[]): Promise<void> {
    const pages = paginate(releases, this.pages ?? [], this.backend.valueLimit);
    const entries = pages.flatMap(({ text }, at): [string, string][] =>
      text === undefined ? [] : [[partKey(RELEASES_KEY, at), text]]
    );
    // A transaction cannot remove keys, so it empties the pages that are no longer needed.
    for (const key of this.pageKeysFrom(pages.length)) entries.push([key, "[]"]);
    if (pages.length > 1 || this.pageCount > 1) entries.push([PAGE_COUNT_KEY, `${pages.length}`]);
    if (entries.length > 0) await this.set(entries);

    this.stored = { ...this.stored, releases };
    this.pages = pages.map(({ rows, length }) => ({ rows, length }));
    this.pageCount = Math.max(this.pageCount, pages.length);
  }

  private async removePagesFrom(count: number): Promise<void> {
    const keys = this.pageKeysFrom(count);
    if (keys.length === 0) return;
    await this.remove(count > 1 ? keys : [...keys, PAGE_COUNT_KEY]);
    this.pageCount = count;
  }

  private pageKeysFrom(first: number): string[] {
    return Array.from({ length: this.pageCount }, (_, at) => partKey(RELEASES_KEY, at)).slice(
      first
    );
  }

  private accept(texts: Map<string, string>): Reading {
    const { notebook, pages, pageCount, damage } = decodeNotebook(texts, this.newId);
    this.stored = notebook;
    this.pages = pages;
    this.pageCount = pageCount;
    this.hasSettings = texts.has(SETTINGS_KEY);
    if (this.backend.isShared) this.seen = texts;

    if (notebook.settings.schemaVersion > SCHEMA_VERSION) {
      this.lock = "newerVersion";
      return { notebook, lock: this.lock, damage: null, needsWrite: false };
    }
    this.uncopied = damage?.rawText ?? null;
    return { notebook, lock: null, damage, needsWrite: pages === null };
  }

  private async readTexts(): Promise<Map<string, string>> {
    const listed = await this.backend.values.getAllKeys();
    const keys = new Set([...FIXED_KEYS, ...listed.filter((key) => pageIndexOf(key) > 0)]);
    const texts = new Map<string, string>();
    await Promise.all(
      [...keys].map(async (key) => {
        const text = await this.backend.values.getItem(key);
        if (text !== null) texts.set(key, text);
        else if (listed.includes(key)) throw new Error(`${key} exists but could not be read`);
      })
    );
    return texts;
  }

  private async set(entries: [key: string, text: string][]): Promise<void> {
    await this.backend.values.multiSet(entries);
    if (this.backend.isShared) for (const [key, text] of entries) this.seen.set(key, text);
  }

  private async remove(keys: string[]): Promise<void> {
    await this.backend.values.multiRemove(keys);
    for (const key of keys) this.seen.delete(key);
  }
}

/** The text of every file that the app has written, by its address. */
export const files = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");
const folders = new Set();

/** The part of expo-file-system that the app uses. */
export const fileSystem = {
  Paths: { cache: "file:///cache" },

  Directory: class {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return folders.has(this.uri);
    }
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error("The folder exists");
      folders.add(this.uri);
    }
    delete() {
      if (!folders.delete(this.uri)) throw new Error("No such folder");
      for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  },

  File: class {
    constructor(...parts) {
      this.uri = join(parts);
    }
    write(text) {
      if (!folders.has(this.uri.replace(/\/[^/]*$/, ""))) throw new Error("No such folder");
      files.set(this.uri, text);
    }
  },
};

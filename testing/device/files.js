import { Platform } from "react-native";

/** What each file holds, by its address. A file that holds an error cannot be read. */
export const files = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");
const folders = new Set();

/** The next pick. iOS hands the app a copy, and Android the address of the original. */
export function offerFile(contents) {
  const uri = Platform.select({
    ios: "file:///tmp/Inbox/releases.csv",
    android: "content://downloads/document/msf%3A27",
  });
  files.set(uri, contents);
  const result = new fileSystem.File(uri);
  fileSystem.File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result });
}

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
    static pickFileAsync = jest.fn(async () => ({ canceled: true, result: null }));

    constructor(...parts) {
      this.uri = join(parts);
    }
    get name() {
      return this.uri.split("/").at(-1);
    }
    get size() {
      return files.get(this.uri).length ?? null;
    }
    async bytes() {
      const contents = files.get(this.uri);
      if (contents instanceof Error) throw contents;
      return new Uint8Array(Buffer.from(contents));
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error("No such file");
    }
    write(text) {
      if (!folders.has(this.uri.replace(/\/[^/]*$/, ""))) throw new Error("No such folder");
      files.set(this.uri, text);
    }
  },
};

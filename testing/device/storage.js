import { Platform } from "react-native";

const IS_ANDROID = Platform.OS === "android";
const MB = 2 ** 20;

const sizeOf = (values) =>
  [...values.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

/**
 * AsyncStorage as a phone has it. On Android a value over 2 MB saves and then cannot be read, the
 * total is capped, and each write is a transaction. On iOS each key of a write lands on its own.
 */
class PhoneStorage {
  reset(entries = {}) {
    this.values = new Map(Object.entries(entries));
    this.capacity = IS_ANDROID ? 256 * MB : Infinity;
    /** The keys of each write that landed. */
    this.writes = [];
    this.reconnect();
  }

  /** Ends every fault. Calls that are under way belong to an app that has ended, and never land. */
  reconnect() {
    this.connection = {};
    this.writeDelay = 0;
    this.readsFail = false;
    /** Called before each step of a write, with its keys. It may throw, or return "end". */
    this.beforeWrite = () => {};
  }

  failWrites(matches = () => true) {
    this.beforeWrite = (keys) => {
      if (keys.some(matches)) throw new Error("The disk is full");
    };
  }

  json(key) {
    return JSON.parse(this.values.get(key) ?? "null");
  }

  keys() {
    return [...this.values.keys()].sort();
  }

  getAllKeys = async () => this.keys();

  getItem = async (key) => {
    const text = this.values.get(key) ?? null;
    if (this.readsFail) throw new Error("The file is protected");
    if (IS_ANDROID && Buffer.byteLength(text ?? "") > 2 * MB) throw new Error("Row too big");
    return text;
  };

  multiSet = (entries) => this.write(entries);

  multiRemove = (keys) => this.write(keys.map((key) => [key]));

  async write(entries) {
    const { connection } = this;
    if (this.writeDelay) await new Promise((resolve) => setTimeout(resolve, this.writeDelay));

    for (const step of IS_ANDROID ? [entries] : entries.map((entry) => [entry])) {
      const keys = step.map(([key]) => key);
      if (connection !== this.connection || this.beforeWrite(keys) === "end") {
        await new Promise(() => {});
      }
      const values = new Map(this.values);
      for (const [key, text] of step) {
        if (text === undefined) values.delete(key);
        else values.set(key, text);
      }
      if (sizeOf(values) > this.capacity) throw new Error("Database or disk is full");
      this.values = values;
      this.writes.push(keys);
    }
  }
}

export const storage = new PhoneStorage();

import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. Browsers offer `randomUUID` only on secure pages, but random bytes on all. */
export function newId(): string {
  const digits = [...getRandomValues(new Uint8Array(32))].map((byte) => byte % 16);
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot) => {
    const digit = digits.pop() ?? 0;
    return (slot === "x" ? digit : 8 + (digit % 4)).toString(16);
  });
}
